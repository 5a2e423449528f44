import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/app/components/Button';

export function JoinRoomButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <Button
      variant={variant}
      icon="qr-code-outline"
      label={t('join.title')}
      onPress={() => router.push('/join')}
    />
  );
}
