import type { OrganizationSummary, TaskFields, TaskSummary } from '@/types/room';

import { buildRoomCreation, NEW_ENTRY, type HierarchyChoices, resolveHierarchy } from './roomHierarchy';

const NAMES = { name: 'Bench 1', schoolName: 'Typed school', className: 'Typed class' };
const NEW_TASK: TaskFields = {
  title: 'Typed task',
  dueDate: null,
  conditions: null,
  leadingResult: 'ladenburg',
};
const TASKS = [{ id: 'task', title: 'Task', schoolClass: { id: 'class' } }] as TaskSummary[];

function createOrganizations(isAdmin: boolean): OrganizationSummary[] {
  const shared = { parentName: null, memberCount: 1, canManage: isAdmin };
  return [
    { ...shared, id: 'school', name: 'School', kind: 'school', parentId: null, isMember: isAdmin },
    { ...shared, id: 'class', name: 'Class', kind: 'class', parentId: 'school', isMember: true },
  ];
}

test.each<[HierarchyChoices, object]>([
  [{}, { taskId: 'task' }],
  [{ task: NEW_ENTRY }, { newTask: NEW_TASK, classId: 'class' }],
  [
    { schoolClass: NEW_ENTRY, task: 'task' },
    { newTask: NEW_TASK, newClassName: 'Typed class', schoolId: 'school' },
  ],
  [
    { school: NEW_ENTRY, schoolClass: 'class', task: 'task' },
    { newTask: NEW_TASK, newClassName: 'Typed class', newSchoolName: 'Typed school' },
  ],
])('the choices %j create only what is new', (choices, expected) => {
  const hierarchy = resolveHierarchy(createOrganizations(true), TASKS, choices);
  expect(buildRoomCreation(hierarchy, NAMES, NEW_TASK)).toEqual({ name: 'Bench 1', ...expected });
});

test('a first-time teacher creates every level', () => {
  expect(Object.values(resolveHierarchy([], [], {})).map(({ value }) => value)).toEqual([
    NEW_ENTRY,
    NEW_ENTRY,
    NEW_ENTRY,
  ]);
});

test('a student can add neither a class nor a task', () => {
  expect(resolveHierarchy(createOrganizations(false), [], {})).toMatchObject({
    schoolClass: { value: 'class', canCreate: false },
    task: { value: null, canCreate: false },
  });
});
