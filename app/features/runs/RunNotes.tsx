import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Text } from '@/app/components/Text';
import { TextPromptSheet } from '@/app/components/TextPromptSheet';
import { selectUserId } from '@/app/features/account/accountSlice';
import { updateRun } from '@/app/features/library/runThunks';
import { useAppSelector } from '@/app/store/hooks';
import { useAction } from '@/app/store/useAction';
import type { Run } from '@/types/run';
import { MAX_NOTES_LENGTH } from '@/utils/formats/bundleSchema';

/** The owner's notes, which stay editable after acceptance. */
export function RunNotes({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const { runThunk } = useAction();
  const isOwner = useAppSelector(selectUserId) === run.ownerId;
  const [isEditing, setIsEditing] = useState(false);
  const editAction = { label: t('facts.editNotes'), onPress: () => setIsEditing(true) };

  return (
    <>
      {run.notes !== '' && (
        <>
          <SectionHeader title={t('facts.notes')} action={isOwner ? editAction : undefined} />
          <Card>
            <Text selectable>{run.notes}</Text>
          </Card>
        </>
      )}
      {run.notes === '' && isOwner && (
        <ListGroup>
          <ListRow icon="create-outline" title={t('facts.addNotes')} onPress={editAction.onPress} />
        </ListGroup>
      )}
      <TextPromptSheet
        isVisible={isEditing}
        title={t('code', { code: run.displayCode })}
        field={{ label: t('facts.notes'), multiline: true, maxLength: MAX_NOTES_LENGTH }}
        initialText={run.notes}
        action={{ label: t('common:actions.save') }}
        onSubmit={(notes) => runThunk(updateRun({ runId: run.id, changes: { notes } }))}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
