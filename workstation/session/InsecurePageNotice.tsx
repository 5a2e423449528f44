import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';

function getLoopbackPageUrl(): string {
  const { port, pathname } = window.location;
  return new URL(pathname, `http://localhost:${port}`).href;
}

/** Takes the place of the sign-in form where a token would travel unencrypted. */
export function InsecurePageNotice(): ReactElement {
  const { t } = useTranslation('workstation', { keyPrefix: 'signIn.refused' });
  return (
    <>
      <Banner tone="danger" icon="lock-open" title={t('title')} message={t('message')} />
      <Stack gap="xs">
        <Text variant="bodyStrong">{t('serverPcTitle')}</Text>
        <Text color="textMuted">{t('serverPcMessage')}</Text>
        <Text variant="bodyStrong" color="primary" selectable>
          {getLoopbackPageUrl()}
        </Text>
      </Stack>
      <Stack gap="xs">
        <Text variant="bodyStrong">{t('otherPcTitle')}</Text>
        <Text color="textMuted">{t('otherPcMessage')}</Text>
      </Stack>
    </>
  );
}
