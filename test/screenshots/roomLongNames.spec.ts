import { signIn } from '@/test/e2e/support/account';
import { postAnchor, postRestoreForReview } from '@/test/e2e/support/anchors';
import { getButton } from '@/test/e2e/support/measure';
import { createAccount, postMembership, postRoom, postRun } from '@/test/e2e/support/rooms';

import { CONDITIONS, selectTab, TASK } from './support/classroom';
import { captureConfirmation } from './support/dialogs';
import { test } from './support/fixtures';

const NAMES = {
  name: 'The long bench by the window, next to the fume cupboard',
  newSchoolName: 'School of Physics, Astronomy and Applied Mathematics',
  newClassName: 'Second-year fluid mechanics, Thursday afternoon group',
};
const LONG_TASK = {
  ...TASK,
  title: 'Viscosity of castor oil between room temperature and 60 °C',
  leadingResult: 'dragCorrected',
} as const;

test('long names', async ({ page, server, captureScene }) => {
  const teacher = await createAccount(server, 'Teacher of the second-year fluid mechanics course');
  const student = await createAccount(server, 'Student 1 of the Thursday afternoon laboratory group');
  const room = await postRoom(teacher, LONG_TASK, NAMES);
  await postMembership(student, room);
  await postRestoreForReview(student, room.id, await postAnchor(teacher, room.id));
  await postRun(student, { ...CONDITIONS, roomId: room.id });
  const soloRun = await postRun(teacher, CONDITIONS);
  await signIn(page, server, teacher);

  const screens = [
    ['rooms', '/rooms', /The long bench/],
    ['room', `/rooms/${room.id}`, 'Confirm restore'],
    ['room-form', '/rooms/new', 'Create'],
    ['watch', `/capture?roomId=${room.id}&mode=watch`, 'Follow with the camera'],
    ['review-queue', '/review', 'Select all'],
    ['manage', '/manage', /Viscosity of castor oil/],
    ['class', `/manage/${room.task.schoolClass.id}`, /Viscosity of castor oil/],
    ['task-form', `/manage/tasks/${room.task.id}/edit`, 'Save'],
    ['task', `/manage/tasks/${room.task.id}`, /The long bench/],
  ] as const;
  for (const [name, path, buttonName] of screens) {
    await page.goto(path);
    await getButton(page, buttonName).waitFor();
    await captureScene(`${name}-long-names`);
  }
  await selectTab(page, 'Students');
  await captureScene('task-students-long-names');

  await page.goto(`/runs/${soloRun.id}`);
  await getButton(page, /Submit to a room/).click();
  await getButton(page, /The long bench/).waitFor();
  await captureScene('submit-to-room-long-names');
  await getButton(page, /The long bench/).click();
  await captureConfirmation(page, captureScene, 'submit-to-room-confirmation-long-names');
});
