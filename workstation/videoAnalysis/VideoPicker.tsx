import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { TaskErrorBanner, TaskProgress } from './TaskFeedback';
import type { VideoTask } from './useVideoTask';
import { MAX_FILE_SIZE_BYTES, MAX_FRAME_COUNT } from './videoTasks';

interface VideoPickerProps {
  /** Reads the chosen file. */
  task: VideoTask;
  isDragOver: boolean;
  onChoose(file: File): void;
}

export function VideoPicker({ task, isDragOver, onChoose }: VideoPickerProps): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const { colors } = useTheme();
  const format = useFormat();
  const input = useRef<HTMLInputElement>(null);
  const zoneColors = isDragOver
    ? { borderColor: colors.primary, backgroundColor: colors.surface }
    : { borderColor: colors.border };

  return (
    <ScrollView style={[styles.dropZone, zoneColors]} contentContainerStyle={styles.content}>
      <EmptyState
        icon="film-outline"
        title={t(isDragOver ? 'pick.release' : 'pick.title')}
        message={t('pick.message')}
      >
        <TaskErrorBanner error={task.error} />
        {task.fraction === null ? (
          <Button
            icon="folder-open-outline"
            label={t('pick.button')}
            onPress={() => input.current?.click()}
          />
        ) : (
          <TaskProgress label={t('pick.reading')} fraction={task.fraction} onCancel={task.cancel} />
        )}
        <Text variant="caption" color="textMuted" align="center">
          {t('pick.limits', {
            size: format.bytes(MAX_FILE_SIZE_BYTES),
            frameCount: MAX_FRAME_COUNT,
          })}
        </Text>
        <Banner icon="videocam-outline" title={t('fixedCamera.title')} message={t('fixedCamera.message')} />
      </EmptyState>
      <input
        ref={input}
        type="file"
        accept="video/*,.mkv,.mov"
        hidden
        onChange={({ target }) => {
          const file = target.files?.item(0);
          if (file) onChoose(file);
          // Choosing the same file again must fire another change event.
          target.value = '';
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dropZone: { margin: spacing.xl, borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.lg },
  content: { flexGrow: 1, padding: spacing.lg },
});
