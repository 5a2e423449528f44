import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { SelectRow } from '@/app/components/SelectRow';
import { showToast } from '@/app/components/toast';
import { selectAccount } from '@/app/features/account/accountSlice';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppSelector } from '@/app/store/hooks';
import { useAction } from '@/app/store/useAction';

import { selectSettings, VIDEO_UPLOAD_POLICIES } from './settingsSlice';
import { removeSyncedVideos } from './storageUsage';
import { useLazyGetAccountStorageQuery, useLazyMeasureStorageQuery } from './storageUsageQueries';
import { StorageUsageRow } from './StorageUsageRow';
import { updateSettings } from './updateSettings';

function AccountUsageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const [fetchUsage, { data: usage, error }] = useLazyGetAccountStorageQuery();
  useFocusEffect(useCallback(() => void fetchUsage(), [fetchUsage]));
  return (
    <StorageUsageRow
      icon="cloud-outline"
      title={t('storage.account')}
      summary={
        usage &&
        [
          t('storage.mediaQuota', {
            used: format.bytes(usage.usedBytes),
            quota: format.bytes(usage.quotaBytes),
          }),
          t('storage.dataQuota', {
            used: format.bytes(usage.dataUsedBytes),
            quota: format.bytes(usage.dataQuotaBytes),
          }),
        ].join('\n')
      }
      error={error}
      onRetry={fetchUsage}
    />
  );
}

function VideoPolicyRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { runThunk } = useAction();
  return (
    <SelectRow
      icon="videocam-outline"
      label={t('storage.videoUpload')}
      options={VIDEO_UPLOAD_POLICIES.map((value) => ({ value, label: t(`storage.policies.${value}`) }))}
      value={useAppSelector(selectSettings).videoUploadPolicy}
      onChange={(videoUploadPolicy) => runThunk(updateSettings({ videoUploadPolicy }))}
    />
  );
}

function VideoRemovalRow({ sizeBytes, onRemoved }: { sizeBytes: number; onRemoved(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const { runThunk } = useAction();
  const size = useFormat().bytes(sizeBytes);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('storage.removeVideosTitle'),
      message: t('storage.removeVideosMessage', { size }),
      confirmLabel: t('storage.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runThunk(removeSyncedVideos())) showToast('success', t('storage.freed', { size }));
    onRemoved();
  }

  return (
    <ListRow
      icon="trash-bin-outline"
      title={t('storage.removeVideos')}
      subtitle={sizeBytes > 0 ? t('storage.removable', { size }) : t('storage.nothingRemovable')}
      disabled={sizeBytes === 0}
      trailing={null}
      onPress={confirmRemoval}
    />
  );
}

export function StorageSection(): ReactElement {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const hasAccount = useAppSelector(selectAccount) !== null;
  const [measureUsage, { data: usage, error }] = useLazyMeasureStorageQuery();
  useFocusEffect(useCallback(() => void measureUsage(), [measureUsage]));
  return (
    <>
      <SectionHeader title={t('storage.title')} />
      <ListGroup>
        <StorageUsageRow
          icon="phone-portrait-outline"
          title={t('storage.phone')}
          summary={
            usage &&
            t('storage.phoneUsage', {
              used: format.bytes(usage.usedBytes),
              free: format.bytes(usage.freeBytes),
            })
          }
          error={error}
          onRetry={measureUsage}
        />
        {hasAccount && <AccountUsageRow />}
        {hasAccount && <VideoPolicyRow />}
        {hasAccount && usage && (
          <VideoRemovalRow sizeBytes={usage.syncedVideoBytes} onRemoved={measureUsage} />
        )}
      </ListGroup>
    </>
  );
}
