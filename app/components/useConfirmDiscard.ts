import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/** Asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
}
