import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { RunRow } from '@/app/components/runs/RunRow';
import type { LibraryRun } from '@/types/library';

interface ArchiveRunRowProps {
  run: LibraryRun;
  showOwner: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle(runId: string): void;
}

/** Memoised, so that a new page, a keystroke or one run's upload does not render every row again. */
export const ArchiveRunRow = memo(function ArchiveRunRow({
  onToggle,
  ...rowProps
}: ArchiveRunRowProps): ReactElement {
  const { run, isSelected } = rowProps;
  return (
    <RunRow
      {...rowProps}
      onPress={() => (isSelected === undefined ? router.push(`/runs/${run.id}`) : onToggle(run.id))}
      onLongPress={() => onToggle(run.id)}
    />
  );
});
