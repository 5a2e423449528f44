import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow, type ListRowProps } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { deleteAccount, exportAccount, signOut } from '@/app/features/account/accountThunks';
import { storageQueries } from '@/app/features/library/storageQueries';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { AppThunk } from '@/app/store/types';
import type { Account } from '@/types/account';

type ServerAction = 'export' | 'deletion';

export function AccountActions({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const isOnline = useAppSelector(selectIsOnline);
  const { data: pendingCount = 0 } = storageQueries.useCountPendingRunsQuery();
  const [activeAction, setActiveAction] = useState<ServerAction | null>(null);

  async function runServerAction(action: ServerAction, thunk: AppThunk): Promise<void> {
    setActiveAction(action);
    await dispatch(thunk).catch(showError);
    setActiveAction(null);
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        pendingCount > 0
          ? t('signOut.pending', { count: pendingCount, email: account.email })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await dispatch(signOut()).catch(showError);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title', { email: account.email }),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runServerAction('deletion', deleteAccount());
  }

  const getServerRowProps = (action: ServerAction): ListRowProps => ({
    title: t(`${action}.action`),
    subtitle: isOnline ? t(`${action}.hint`) : t('common:states.needsConnection'),
    disabled: !isOnline || activeAction !== null,
    trailing:
      action === activeAction ? <ActivityIndicator aria-label={t('common:states.loading')} /> : undefined,
  });

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <ListGroup>
        <ListRow
          icon="share-outline"
          {...getServerRowProps('export')}
          onPress={() => runServerAction('export', exportAccount())}
        />
        <ListRow icon="log-out-outline" title={t('signOut.action')} onPress={confirmSignOut} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          {...getServerRowProps('deletion')}
          onPress={confirmDeletion}
        />
      </ListGroup>
    </>
  );
}
