import { unwrap } from '@/app/services/api/client';

import type { TestPhone } from './TestPhone';

/** Resolves to the id of a new room named "Bench 4". */
export async function createRoomWithParticipant(host: TestPhone, participant: TestPhone) {
  const newTask = { title: 'Stokes', dueDate: null, conditions: null, leadingResult: 'ladenburg' as const };
  const body = { name: 'Bench 4', newSchoolName: 'School', newClassName: 'Physics 1B', newTask };
  const { id, joinCode } = await unwrap(host.connection.client.POST('/rooms', { body }));
  await unwrap(
    participant.connection.client.POST('/rooms/join', {
      body: { code: joinCode ?? '', role: 'participant' },
    }),
  );
  return id;
}
