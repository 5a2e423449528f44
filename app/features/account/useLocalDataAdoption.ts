import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppStore } from '@/app/store/hooks';
import { addBreakPoints } from '@/utils/formats/addBreakPoints';

import { selectAccount } from './accountSlice';
import { adoptLocalData, countLocalData } from './adoption';

/** Returns a function that offers the local-only data to the signed-in user, if there is any. */
export function useLocalDataAdoption(): () => Promise<void> {
  const { t } = useTranslation('account');
  const store = useAppStore();
  const confirm = useConfirm();
  const showError = useErrorToast();

  async function offerAdoption(): Promise<void> {
    const { runCount, otherCount } = await store.dispatch(countLocalData());
    if (runCount + otherCount === 0) return;
    const isConfirmed = await confirm({
      title: runCount > 0 ? t('adoption.runsTitle', { count: runCount }) : t('adoption.otherTitle'),
      message: t('adoption.message', { email: addBreakPoints(selectAccount(store.getState())?.email ?? '') }),
      confirmLabel: t('adoption.confirm'),
      cancelLabel: t('adoption.decline'),
    });
    if (isConfirmed) await store.dispatch(adoptLocalData());
  }

  return () => offerAdoption().catch(showError);
}
