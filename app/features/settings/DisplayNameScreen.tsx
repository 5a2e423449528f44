import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';
import { navigateBack } from '@/app/components/ScreenHeader';
import { Text } from '@/app/components/Text';
import { selectAccount } from '@/app/features/account/accountSlice';
import { DisplayNameForm } from '@/app/features/account/DisplayNameForm';
import { useAppSelector } from '@/app/store/hooks';

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const account = useAppSelector(selectAccount);
  return (
    <Screen title={t('displayName.screenTitle')}>
      <Text color="textMuted">{t('displayName.message')}</Text>
      <DisplayNameForm
        guardsChanges
        initialName={account?.displayName ?? ''}
        submitLabel={t('common:actions.save')}
        onSaved={navigateBack}
      />
    </Screen>
  );
}
