import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { findLeadingRun } from '@/app/features/capture/room/leadingRun';
import { getWatchHref } from '@/app/features/setup/runRoutes';

import { useLiveRuns } from '../roomHooks';

export function LiveRunNotice({ roomId }: { roomId: string }): ReactElement | null {
  const { t } = useTranslation('rooms');
  const [recorderName, setRecorderName] = useState<string | null>(null);
  useLiveRuns(roomId, (runs) => {
    const run = findLeadingRun(runs);
    setRecorderName(run && run.status !== 'done' ? run.sender.displayName : null);
  });
  if (recorderName === null) return null;
  return (
    <Banner
      icon="radio-button-on"
      title={t('notices.recording', { name: recorderName || t('members.unnamed') })}
      action={{ label: t('menu.watch'), onPress: () => router.push(getWatchHref(roomId)) }}
    />
  );
}
