import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Stack } from '@/app/components/Stack';
import { showToast } from '@/app/components/toast';

import { useSession, useWorkstationDispatch } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import { recordingOpened } from '../store/viewSlice';
import { ResultCard } from '../twin/ResultCard';
import { createRunUpload, type ImportedRun, type RunUpload, saveImportedRun } from './importedRun';
import { TaskErrorBanner, TaskProgress } from './TaskFeedback';
import { useVideoTask } from './useVideoTask';

interface AnalysisOutcomeProps {
  file: File;
  importedRun: ImportedRun;
  onSaved(): void;
}

/** The result with its Save button, or the reason why there is none. */
export function AnalysisOutcome({ file, importedRun, onSaved }: AnalysisOutcomeProps): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const session = useSession();
  const dispatch = useWorkstationDispatch();
  const task = useVideoTask();
  const createUpload = (): RunUpload => createRunUpload(importedRun, session.account.userId);
  const [upload, setUpload] = useState(createUpload);
  const { fields, track, cameraMotion } = importedRun;
  const shift = Math.round(cameraMotion.shiftPx);

  if (cameraMotion.kind === 'moved')
    return (
      <Banner tone="danger" title={t('cameraMoved.title')} message={t('cameraMoved.message', { shift })} />
    );
  if (track.points.length === 0)
    return <Banner tone="warning" title={t('noBall.title')} message={t('noBall.message')} />;

  const saveRun = (): Promise<void> =>
    task.start(async (control) => {
      await saveImportedRun(session, file, { ...importedRun, ...upload }, control);
      showToast('success', t('saved'));
      dispatch(serverApi.util.invalidateTags(['Run']));
      dispatch(recordingOpened({ kind: 'archive', runId: upload.run.id }));
      onSaved();
    });

  function cancelSave(): void {
    task.cancel();
    setUpload(createUpload());
  }

  return (
    <>
      {cameraMotion.kind === 'drifted' && (
        <Banner
          tone="warning"
          title={t('cameraDrifted.title')}
          message={t('cameraDrifted.message', { shift })}
        />
      )}
      <Stack direction="row">
        <ResultCard analysis={fields.analysis} leadingResult={fields.leadingResult} />
      </Stack>
      <TaskErrorBanner error={task.error} />
      {task.fraction === null ? (
        <Button icon="archive-outline" label={t('save')} onPress={saveRun} />
      ) : (
        <TaskProgress label={t('saving')} fraction={task.fraction} onCancel={cancelSave} />
      )}
    </>
  );
}
