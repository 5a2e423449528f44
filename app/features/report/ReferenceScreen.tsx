import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { Icon } from '@/app/components/Icon';
import { type MenuItem, MenuSheet } from '@/app/components/MenuSheet';
import { ReferenceComparison } from '@/app/components/reference/ReferenceComparison';
import { Screen } from '@/app/components/Screen';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useRunPermissions } from '@/app/features/library/hooks';
import { removeReference } from '@/app/features/library/runThunks';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useAction } from '@/app/store/useAction';
import type { ReferenceResult } from '@/types/analysis';
import { solveBuiltInReference } from '@/utils/analysis/references';
import { isBuiltInLiquidId } from '@/utils/physics/liquids';

import { AnalysedRunLoader, type LoadedAnalysedRun } from './AnalysedRunLoader';
import { FileRow } from './FileRow';
import { describeTableCheck } from './working/describeTableCheck';
import { TableCheckCard } from './working/TableCheckCard';

const BUILT_IN_ID = 'builtIn';

export function ReferenceScreen(): ReactElement {
  const { t } = useReportFormat();
  return (
    <AnalysedRunLoader title={t('reference.title')}>
      {(loadedRun) => <Comparison {...loadedRun} />}
    </AnalysedRunLoader>
  );
}

function Comparison({ run, track, attachments: { references } }: LoadedAnalysedRun): ReactElement {
  const reportFormat = useReportFormat();
  const { t, format } = reportFormat;
  const confirm = useConfirm();
  const { runThunk } = useAction();
  const { canAttach } = useRunPermissions(run);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  // Until the user chooses, the latest import is shown.
  const [chosenId, setChosenId] = useState<string | null>(null);
  const imported = chosenId === null ? references.at(-1) : references.find(({ id }) => id === chosenId);
  const builtIn = useMemo(() => solveBuiltInReference(run), [run]);
  const reference = imported ?? builtIn;
  const tableCheck = reference === builtIn ? describeTableCheck(reportFormat, run) : null;
  const builtInDetail = isBuiltInLiquidId(run.params.liquidId)
    ? t('reference.builtInDetail', { liquid: format.liquidName(run) })
    : t('reference.builtInPresetDetail');

  async function confirmRemoval({ id, source }: ReferenceResult): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reference.removeTitle', { name: source }),
      message: t('reference.removeMessage'),
      confirmLabel: t('reference.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(removeReference({ runId: run.id, referenceId: id }));
  }

  function openImport(): void {
    setChosenId(null);
    router.push({ pathname: '/import', params: { runId: run.id } });
  }

  const menuItems: MenuItem[] = [
    {
      label: t('reference.builtIn'),
      icon: imported ? 'calculator-outline' : 'checkmark',
      onPress: () => setChosenId(BUILT_IN_ID),
    },
    ...references.map(({ id, source }, index): MenuItem => ({
      label: references.length > 1 ? `${source} (${index + 1})` : source,
      icon: id === imported?.id ? 'checkmark' : 'document-text-outline',
      onPress: () => setChosenId(id),
    })),
  ];
  if (imported && canAttach) {
    menuItems.push({
      label: t('reference.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void confirmRemoval(imported),
    });
  }
  const canChange = references.length > 0;

  return (
    <Screen
      title={t('reference.title')}
      subtitle={`${t('runCode', { code: run.displayCode })} · ${format.runTitle(run)}`}
      footer={
        <>
          {!canAttach && (
            <Text variant="caption" color="textMuted" align="center">
              {t('reference.notAllowed')}
            </Text>
          )}
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('reference.import')}
            disabled={!canAttach}
            onPress={openImport}
          />
        </>
      }
    >
      {(canChange || typeof reference !== 'string') && (
        <FileRow
          title={imported?.source ?? t('reference.builtIn')}
          subtitle={imported ? t('reference.importedDetail') : builtInDetail}
          onPress={canChange ? () => setIsMenuVisible(true) : undefined}
          trailing={
            canChange && (
              <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
                {t('reference.change')}
              </Text>
            )
          }
        />
      )}
      {typeof reference === 'string' ? (
        <Banner
          tone="warning"
          title={t('reference.unavailable')}
          message={t(`reference.problems.${reference}`)}
        />
      ) : (
        <ReferenceComparison run={run} points={track.points} reference={reference} />
      )}
      <Stack direction="row" align="flex-start" gap="sm">
        <Icon name="information-circle-outline" size={18} isInline color="textMuted" />
        <Text variant="caption" color="textMuted">
          {t('reference.note')}
        </Text>
      </Stack>
      {tableCheck && <TableCheckCard {...tableCheck} />}
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('reference.choose')}
        items={menuItems}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
