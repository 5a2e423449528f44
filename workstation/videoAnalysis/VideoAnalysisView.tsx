import { type DragEvent, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { runVideoTask } from './runVideoTask';
import { TaskErrorBanner } from './TaskFeedback';
import { useVideoTask } from './useVideoTask';
import { VideoEditor } from './VideoEditor';
import { MAX_FILE_SIZE_BYTES, MAX_FRAME_COUNT, type VideoDetails } from './videoTasks';

interface ChosenVideo {
  file: File;
  details: VideoDetails;
}

function VideoPicker({ onChoose }: { onChoose(video: ChosenVideo): void }): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const { colors } = useTheme();
  const format = useFormat();
  const task = useVideoTask();
  const input = useRef<HTMLInputElement>(null);
  const [isDragOver, setIsDragOver] = useState(false);

  function openFile(file: File | undefined): void {
    if (!file) return;
    void task.start(async (control) =>
      onChoose({ file, details: await runVideoTask('readDetails', { file }, control) }),
    );
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragOver(event.type === 'dragover');
    if (event.type === 'drop') openFile(event.dataTransfer.files[0]);
  }

  return (
    <div
      style={{ display: 'flex', flex: 1, minHeight: 0 }}
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
    >
      <ScrollView
        style={[styles.dropZone, { borderColor: isDragOver ? colors.primary : colors.border }]}
        contentContainerStyle={styles.content}
      >
        <EmptyState icon="film-outline" title={t('pick.title')} message={t('pick.message')}>
          <TaskErrorBanner error={task.error} />
          <Button
            icon="folder-open-outline"
            label={t('pick.button')}
            isLoading={task.fraction !== null}
            onPress={() => input.current?.click()}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('pick.limits', {
              size: format.bytes(MAX_FILE_SIZE_BYTES),
              frameCount: format.number(MAX_FRAME_COUNT, 0),
            })}
          </Text>
          <Banner icon="videocam-outline" title={t('fixedCamera.title')} message={t('fixedCamera.message')} />
        </EmptyState>
      </ScrollView>
      <input
        ref={input}
        type="file"
        accept="video/*,.mkv,.mov"
        hidden
        onChange={({ target }) => {
          openFile(target.files?.[0]);
          // Choosing the same file again must fire another change event.
          target.value = '';
        }}
      />
    </div>
  );
}

export function VideoAnalysisView(): ReactElement {
  const [video, setVideo] = useState<ChosenVideo | null>(null);
  return video ? (
    <VideoEditor {...video} onClose={() => setVideo(null)} />
  ) : (
    <VideoPicker onChoose={setVideo} />
  );
}

const styles = StyleSheet.create({
  dropZone: { margin: spacing.xl, borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.lg },
  content: { flexGrow: 1, padding: spacing.lg },
});
