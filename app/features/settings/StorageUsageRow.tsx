import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/app/components/Icon';
import { ListRow } from '@/app/components/ListRow';
import { Skeleton } from '@/app/components/Skeleton';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';

interface StorageUsageRowProps {
  icon: IconName;
  title: string;
  /** Undefined until it has been measured. */
  summary: string | undefined;
  error: unknown;
  onRetry(): void;
}

export function StorageUsageRow({
  summary,
  error,
  onRetry,
  ...rowProps
}: StorageUsageRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  if (summary) return <ListRow {...rowProps} subtitle={summary} />;
  if (error) {
    return (
      <ListRow
        {...rowProps}
        tone="warning"
        subtitle={t('storage.failed', { cause: getErrorMessage(error).title })}
        trailing={<Icon name="refresh" color="primary" />}
        onPress={onRetry}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View accessible role="progressbar" aria-label={t('common:states.loading')}>
          <Skeleton height={16} width={64} />
        </View>
      }
    />
  );
}
