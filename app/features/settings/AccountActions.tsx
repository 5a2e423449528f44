import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow, type ListRowProps } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { deleteAccount, exportAccount, signOut } from '@/app/features/account/accountThunks';
import { storageQueries } from '@/app/features/library/storageQueries';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { toApiError } from '@/app/services/api/errors';
import { useAppSelector } from '@/app/store/hooks';
import type { AppThunk } from '@/app/store/types';
import { useAction } from '@/app/store/useAction';
import type { Account } from '@/types/account';
import { addBreakPoints } from '@/utils/formats/addBreakPoints';

interface ServerActionRowProps extends Pick<
  ListRowProps,
  'icon' | 'tone' | 'title' | 'subtitle' | 'onPress'
> {
  isPending: boolean;
}

function ServerActionRow({ isPending, subtitle, ...rowProps }: ServerActionRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <ListRow
      {...rowProps}
      subtitle={isOnline ? subtitle : t('states.needsConnection')}
      disabled={!isOnline || isPending}
      trailing={isPending ? <ActivityIndicator aria-label={t('states.loading')} /> : null}
    />
  );
}

function ExportRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { runThunk, isPending } = useAction();
  return (
    <ServerActionRow
      icon="share-outline"
      title={t('export.action')}
      subtitle={t('export.hint')}
      isPending={isPending}
      onPress={() => runThunk(exportAccount())}
    />
  );
}

function SignOutRow({ email }: Pick<Account, 'email'>): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const { runThunk } = useAction();
  const { data: count = 0 } = storageQueries.useCountPendingRunsQuery();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        count > 0 ? t('signOut.pending', { count, email: addBreakPoints(email) }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await runThunk(signOut());
  }

  return (
    <ListRow icon="log-out-outline" title={t('signOut.action')} trailing={null} onPress={confirmSignOut} />
  );
}

function DeletionRow({ email }: Pick<Account, 'email'>): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const { runThunk, isPending } = useAction();

  async function offerHandover(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.lastAdmin.title'),
      message: t('deletion.lastAdmin.message'),
      confirmLabel: t('deletion.lastAdmin.confirm'),
    });
    if (isConfirmed) router.push('/manage');
  }

  const deleteOrOfferHandover: AppThunk = (dispatch) =>
    dispatch(deleteAccount()).catch((error: unknown) => {
      if (toApiError(error).code !== 'last_admin') throw error;
      void offerHandover();
    });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { email: addBreakPoints(email) }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(deleteOrOfferHandover);
  }

  return (
    <ServerActionRow
      icon="trash-outline"
      tone="danger"
      title={t('deletion.action')}
      subtitle={t('deletion.hint')}
      isPending={isPending}
      onPress={confirmDeletion}
    />
  );
}

export function AccountActions({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionHeader title={t('account.title')} />
      <ListGroup>
        <ExportRow />
        <SignOutRow email={account.email} />
        <DeletionRow email={account.email} />
      </ListGroup>
    </>
  );
}
