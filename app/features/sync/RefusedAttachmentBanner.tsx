import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { Card } from '@/app/components/Card';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { useAction } from '@/app/store/useAction';
import type { LibraryRun } from '@/types/library';

import { discardRefusedAttachments, retryRunUpload } from './syncThunks';

function getCauseKey({ syncProblem }: LibraryRun): 'limit' | 'access' | 'content' {
  if (syncProblem === 'conflict') return 'limit';
  return syncProblem === 'forbidden' || syncProblem === 'notFound' ? 'access' : 'content';
}

export function RefusedAttachmentBanner({ run }: { run: LibraryRun }): ReactElement {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();
  const { runThunk } = useAction();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('refusedAttachment.discardTitle'),
      message: t('refusedAttachment.discardMessage'),
      confirmLabel: t('refusedAttachment.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(discardRefusedAttachments(run.id));
  }

  return (
    <Card>
      <Banner
        tone="danger"
        title={t('refusedAttachment.title')}
        message={t(`refusedAttachment.causes.${getCauseKey(run)}`)}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('status.retry')}
          onPress={() => runThunk(retryRunUpload(run.id, false))}
        />
        <Button variant="danger" label={t('refusedAttachment.discard')} onPress={confirmDiscard} />
      </ButtonRow>
    </Card>
  );
}
