import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow, type ListRowProps } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { SelectRow } from '@/app/components/SelectRow';
import { Skeleton } from '@/app/components/Skeleton';
import { showToast } from '@/app/components/toast';
import { selectAccount } from '@/app/features/account/accountSlice';
import { storageApi } from '@/app/features/library/storageApi';
import { useFormat } from '@/app/i18n/useFormat';
import { baseApi } from '@/app/services/api/baseApi';
import { useErrorMessage, useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { selectSettings, VIDEO_UPLOAD_POLICIES } from './settingsSlice';
import { measureStorageUsage, removeSyncedVideos, type StorageUsage } from './storageUsage';
import { updateSettings } from './updateSettings';

// It has no tag, because walking every file after each change of a run would be too slow.
const { useLazyMeasureStorageQuery } = storageApi.injectEndpoints({
  endpoints: (build) => ({
    measureStorage: build.query<StorageUsage, void>({ query: () => measureStorageUsage }),
  }),
});

const { useLazyGetAccountStorageQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccountStorage: build.query<{ usedBytes: number; quotaBytes: number }, void>({
      query: () => (client) => client.GET('/users/me/storage'),
    }),
  }),
});

export function StorageSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const account = useAppSelector(selectAccount);
  const { videoUploadPolicy } = useAppSelector(selectSettings);
  const [measureStorage, { data: usage, error: usageError }] = useLazyMeasureStorageQuery();
  const [getAccountStorage, { data: accountUsage, error: accountError }] = useLazyGetAccountStorageQuery();

  useFocusEffect(
    useCallback(() => {
      void measureStorage();
      if (account) void getAccountStorage();
    }, [measureStorage, getAccountStorage, account]),
  );

  async function confirmVideoRemoval(size: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('storage.removeVideosTitle'),
      message: t('storage.removeVideosMessage', { size }),
      confirmLabel: t('storage.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(removeSyncedVideos()).then(
      () => showToast('success', t('storage.freed', { size })),
      showError,
    );
    void measureStorage();
  }

  const renderMissingValue = (error: unknown): Partial<ListRowProps> =>
    error ? { value: getErrorMessage(error).title } : { trailing: <Skeleton height={16} width={64} /> };
  const syncedVideoSize = usage?.syncedVideoBytes ? format.bytes(usage.syncedVideoBytes) : null;
  return (
    <>
      <SectionHeader title={t('storage.title')} />
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title={t('storage.phone')}
          subtitle={usage && t('storage.free', { size: format.bytes(usage.freeBytes) })}
          {...(usage ? { value: format.bytes(usage.usedBytes) } : renderMissingValue(usageError))}
        />
        {account && [
          <ListRow
            key="account"
            icon="cloud-outline"
            title={t('storage.account')}
            subtitle={accountUsage && t('storage.quota', { size: format.bytes(accountUsage.quotaBytes) })}
            {...(accountUsage
              ? { value: format.bytes(accountUsage.usedBytes) }
              : renderMissingValue(accountError))}
          />,
          <SelectRow
            key="policy"
            icon="videocam-outline"
            label={t('storage.videoUpload')}
            options={VIDEO_UPLOAD_POLICIES.map((value) => ({ value, label: t(`storage.policies.${value}`) }))}
            value={videoUploadPolicy}
            onChange={(value) => dispatch(updateSettings({ videoUploadPolicy: value })).catch(showError)}
          />,
          <ListRow
            key="remove"
            icon="trash-bin-outline"
            title={t('storage.removeVideos')}
            subtitle={
              syncedVideoSize
                ? t('storage.removable', { size: syncedVideoSize })
                : t('storage.nothingRemovable')
            }
            disabled={!syncedVideoSize}
            onPress={() => syncedVideoSize && confirmVideoRemoval(syncedVideoSize)}
          />,
        ]}
      </ListGroup>
    </>
  );
}
