import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/app/components/Avatar';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Text } from '@/app/components/Text';
import { selectAccount } from '@/app/features/account/accountSlice';
import { countLocalData } from '@/app/features/account/adoption';
import { useLocalDataAdoption } from '@/app/features/account/useLocalDataAdoption';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { Account } from '@/types/account';
import { addBreakPoints } from '@/utils/formats/addBreakPoints';

function SignedInSection({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const offerAdoption = useLocalDataAdoption();
  const isLargeText = useIsLargeText();
  const [hasLocalData, setHasLocalData] = useState(false);

  const checkLocalData = useCallback(
    () =>
      dispatch(countLocalData()).then(
        ({ runCount, otherCount }) => setHasLocalData(runCount + otherCount > 0),
        showError,
      ),
    [dispatch, showError],
  );
  useFocusEffect(useCallback(() => void checkLocalData(), [checkLocalData]));

  return (
    <ListGroup>
      <ListRow
        leading={isLargeText ? undefined : <Avatar name={account.displayName || account.email} />}
        title={account.displayName || t('account.addName')}
        subtitle={addBreakPoints(account.email)}
        onPress={() => router.push('/settings/name')}
      />
      <ListRow
        icon="server-outline"
        title={t('account.server')}
        subtitle={addBreakPoints(account.serverUrl)}
        onPress={() => router.push({ pathname: '/sign-in', params: { server: '' } })}
      />
      {hasLocalData && (
        <ListRow
          icon="phone-portrait-outline"
          tone="warning"
          title={t('account.localData')}
          subtitle={t('account.localDataHint')}
          onPress={() => offerAdoption().then(checkLocalData)}
        />
      )}
    </ListGroup>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const account = useAppSelector(selectAccount);
  if (account) return <SignedInSection account={account} />;
  return (
    <Card>
      <Text variant="heading">{t('localOnly.title')}</Text>
      <Text color="textMuted">{t('localOnly.message')}</Text>
      <Button label={t('localOnly.signIn')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}
