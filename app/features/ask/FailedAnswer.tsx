import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { hasErrorKind } from '@/app/services/api/errors';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppSelector } from '@/app/store/hooks';

interface FailedAnswerProps {
  error: unknown;
  onRetry(): void;
  onAskAboutAllRuns(): void;
}

export function FailedAnswer({ error, onRetry, onAskAboutAllRuns }: FailedAnswerProps): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const getErrorMessage = useErrorMessage();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  if (isSessionExpired) return <SessionExpiredBanner />;
  if (hasErrorKind(error, 'notFound', 'gone')) {
    return (
      <Banner
        tone="warning"
        title={t('missingRun.title')}
        message={t('missingRun.message')}
        action={{ label: t('subject.clear'), onPress: onAskAboutAllRuns }}
      />
    );
  }
  const text = hasErrorKind(error, 'rateLimited')
    ? { title: t('rateLimited.title'), message: t('rateLimited.message') }
    : getErrorMessage(error);
  return <Banner tone="warning" {...text} action={{ label: t('common:actions.retry'), onPress: onRetry }} />;
}
