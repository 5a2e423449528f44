import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ListRow } from '@/app/components/ListRow';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { spacing } from '@/app/theme/tokens';

import { useReplaySender } from './useReplaySender';
import { useWorkstationAddress } from './useWorkstationAddress';
import { WorkstationStatusBanner } from './WorkstationStatusBanner';

export function SendToWorkstationRow({ runId }: { runId: string }): ReactElement {
  const { t } = useTranslation(['streaming', 'common']);
  const getErrorMessage = useErrorMessage();
  const address = useWorkstationAddress();
  const { state, startSending, cancelSending } = useReplaySender(runId);

  function openPairing(): void {
    cancelSending();
    router.push('/settings/workstation');
  }
  const sendRun = (): void => (address ? void startSending(address) : openPairing());
  const retryAction = { label: t('common:actions.retry'), onPress: sendRun };
  const stageText = state?.kind === 'sending' ? t(`send.stages.${state.stage}`) : undefined;

  return (
    <>
      <ListRow
        icon="desktop-outline"
        title={t('send.title')}
        subtitle={address ? stageText : t('send.notPaired')}
        disabled={state?.kind === 'sending'}
        onPress={sendRun}
      />
      {state && (
        <Stack gap="sm" style={styles.details}>
          {state.kind === 'sending' && (
            <>
              <ProgressBar fraction={state.fraction} label={t(`send.stages.${state.stage}`)} />
              <Button variant="ghost" isCompact label={t('common:actions.cancel')} onPress={cancelSending} />
            </>
          )}
          {state.kind === 'unavailable' && (
            <WorkstationStatusBanner
              status={state.status}
              action={
                state.status === 'revoked'
                  ? { label: t('send.pairAgain'), onPress: openPairing }
                  : retryAction
              }
            />
          )}
          {state.kind === 'failed' && (
            <Banner tone="danger" {...getErrorMessage(state.error)} action={retryAction} />
          )}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
