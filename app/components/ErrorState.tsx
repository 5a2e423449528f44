import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  title?: string;
  /** The cause, and what to do about it. */
  message?: string;
  icon?: IconName;
  onRetry?(): void;
}

export function ErrorState({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState title={title ?? t('states.error')} message={message} icon={icon} tone="warning">
      {onRetry && <Button variant="secondary" icon="refresh" label={t('actions.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
