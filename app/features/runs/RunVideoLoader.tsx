import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Skeleton } from '@/app/components/Skeleton';
import { useRun, useRunVideoUri } from '@/app/features/library/hooks';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import type { Run, RunVideo } from '@/types/run';

interface RunVideoLoaderProps {
  run: Run;
  /** Of the placeholder that is shown while loading. */
  height: number;
  children(source: { uri: string; video: RunVideo }): ReactElement;
}

/** Finds the run's video on this phone or on the server. */
export function RunVideoLoader({ run, height, children }: RunVideoLoaderProps): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data: uri, error, refetch } = useRunVideoUri(run.id);
  // Only a newer copy of the run can tell that its video has been uploaded since.
  const { refetch: refetchRun } = useRun(run.id);
  const retryLabel = t('common:actions.retry');

  if (uri && run.video) {
    return children({ uri, video: run.video });
  }
  if (error) {
    return (
      <Banner tone="warning" {...getErrorMessage(error)} action={{ label: retryLabel, onPress: refetch }} />
    );
  }
  return uri === undefined ? (
    <Skeleton height={height} />
  ) : (
    <Banner
      icon="videocam-off"
      message={t('video.notUploaded')}
      action={{ label: retryLabel, onPress: refetchRun }}
    />
  );
}
