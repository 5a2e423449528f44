import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { FormTextField } from '@/app/components/FormFields';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Sheet } from '@/app/components/Sheet';
import { Text } from '@/app/components/Text';
import { hasErrorKind } from '@/app/services/api/errors';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';

import { QueryFallback } from '../components/QueryFallback';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import { settingsChanged } from '../store/settingsSlice';
import { liveOpened } from '../store/viewSlice';

const MAX_CODE_LENGTH = 20;

/** Follows one of the user's rooms, or joins another by its code as an observer. */
export function FollowRoomSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const getErrorMessage = useErrorMessage();
  const followedRoomId = useWorkstationSelector((state) => state.settings.followedRoomId);
  const roomsQuery = serverApi.useListRoomsQuery();
  const [observeRoom] = serverApi.useObserveRoomMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ code: z.string().trim().min(1, t('room.codeRequired')) })),
    defaultValues: { code: '' },
  });
  const openRooms = roomsQuery.data?.filter(({ state }) => state === 'open');

  function followRoom(roomId: string | null): void {
    dispatch(settingsChanged({ followedRoomId: roomId }));
    dispatch(liveOpened());
  }

  const submitCode = handleSubmit(async ({ code }) => {
    const { data: room, error } = await observeRoom(code);
    if (room) return followRoom(room.id);
    setError('code', {
      message: hasErrorKind(error, 'notFound') ? t('room.unknownCode') : getErrorMessage(error).message,
    });
  });

  return (
    <Sheet isVisible title={t('room.title')} onClose={onClose}>
      <Text color="textMuted">{t('room.explanation')}</Text>
      {!openRooms && <QueryFallback query={roomsQuery} />}
      {openRooms?.length === 0 && <Banner tone="neutral" message={t('room.noRooms')} />}
      {openRooms && openRooms.length > 0 && (
        <ListGroup>
          {openRooms.map(({ id, name, task, onlineCount }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={`${task.schoolClass.name} · ${task.title}`}
              value={t('room.onlineCount', { count: onlineCount })}
              isSelected={id === followedRoomId}
              onPress={() => followRoom(id === followedRoomId ? null : id)}
            />
          ))}
        </ListGroup>
      )}
      <FormTextField
        control={control}
        name="code"
        label={t('room.code')}
        autoCapitalize="characters"
        maxLength={MAX_CODE_LENGTH}
        onSubmitEditing={submitCode}
      />
      <Button label={t('room.join')} isLoading={formState.isSubmitting} onPress={submitCode} />
      {followedRoomId && <Button variant="ghost" label={t('room.stop')} onPress={() => followRoom(null)} />}
    </Sheet>
  );
}
