import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';

import { useWindowEvent } from '../shell/useWindowEvent';
import { useWorkstationDispatch } from '../store/hooks';
import { tabSelected } from '../store/viewSlice';
import { runVideoTask } from './runVideoTask';
import { useFileDrop } from './useFileDrop';
import { useVideoTask } from './useVideoTask';
import { VideoEditor } from './VideoEditor';
import { VideoPicker } from './VideoPicker';
import type { VideoDetails } from './videoTasks';

/** Opens one video at a time. Closing it, replacing it or leaving the page asks first. */
export function VideoAnalysisView(): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const dispatch = useWorkstationDispatch();
  const confirm = useConfirm();
  const task = useVideoTask();
  const [video, setVideo] = useState<{ file: File; details: VideoDetails } | null>(null);

  /** Resolves to whether the user agreed. */
  async function closeVideo(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('close.question'),
      message: t('close.message'),
      confirmLabel: t('close.label'),
      isDestructive: true,
    });
    if (isConfirmed) setVideo(null);
    return isConfirmed;
  }

  async function openFile(file: File): Promise<void> {
    dispatch(tabSelected('video'));
    if (video && !(await closeVideo())) return;
    await task.start(async (control) =>
      setVideo({ file, details: await runVideoTask('readDetails', { file }, control) }),
    );
  }

  const isDragOver = useFileDrop(openFile);
  useWindowEvent('beforeunload', (event) => {
    if (video) event.preventDefault();
  });

  return video ? (
    <VideoEditor {...video} onClose={closeVideo} onSaved={() => setVideo(null)} />
  ) : (
    <VideoPicker task={task} isDragOver={isDragOver} onChoose={openFile} />
  );
}
