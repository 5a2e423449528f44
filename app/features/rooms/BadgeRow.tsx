import type { ReactElement } from 'react';

import { Badge } from '@/app/components/Badge';
import { Icon } from '@/app/components/Icon';
import { ListRow, type ListRowProps } from '@/app/components/ListRow';
import { Stack } from '@/app/components/Stack';
import type { Tone } from '@/app/theme/tones';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

export interface RowBadge {
  label: string;
  tone?: Tone;
}

interface BadgeRowProps extends Pick<ListRowProps, 'leading' | 'title' | 'subtitle' | 'onPress'> {
  badge: RowBadge | null;
  /** Whether pressing opens a menu instead of a screen. */
  hasMenu?: boolean;
}

/** A list row that ends in a badge. In large text the badge's label moves under the title. */
export function BadgeRow({ badge, hasMenu = false, ...rowProps }: BadgeRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      {...rowProps}
      value={isLargeText ? badge?.label : undefined}
      trailing={
        <Stack direction="row" gap="xs">
          {badge && !isLargeText && <Badge {...badge} />}
          {hasMenu && <Icon name="ellipsis-vertical" size={16} color="textMuted" />}
        </Stack>
      }
    />
  );
}
