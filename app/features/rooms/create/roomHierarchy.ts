import { z } from 'zod';

import type { OrganizationSummary, RoomCreation, TaskFields, TaskSummary } from '@/types/room';

import { nameSchema } from '../nameSchema';

/** Stands for an entry that the form creates, in place of an id. */
export const NEW_ENTRY = 'new';

export interface HierarchyLevel {
  options: { value: string; label: string }[];
  canCreate: boolean;
  /** An option's value or `NEW_ENTRY`; null when there is nothing to choose and nothing may be created. */
  value: string | null;
}

export interface RoomHierarchy {
  school: HierarchyLevel;
  schoolClass: HierarchyLevel;
  task: HierarchyLevel;
}

export type HierarchyChoices = Partial<Record<keyof RoomHierarchy, string>>;

export interface RoomNames {
  name: string;
  schoolName: string;
  className: string;
}

function resolveLevel(
  options: HierarchyLevel['options'],
  canCreate: boolean,
  choice?: string,
): HierarchyLevel {
  const values = [...options.map(({ value }) => value), ...(canCreate ? [NEW_ENTRY] : [])];
  return { options, canCreate, value: values.find((value) => value === choice) ?? values.at(0) ?? null };
}

/** Resolves school, class and task in turn. A choice that its parent no longer offers gives way to the first option. */
export function resolveHierarchy(
  organizations: OrganizationSummary[],
  tasks: TaskSummary[],
  choices: HierarchyChoices,
): RoomHierarchy {
  const listChildren = (parentId: string | null): HierarchyLevel['options'] =>
    organizations
      .filter((entry) => entry.parentId === parentId)
      .map(({ id, name }) => ({ value: id, label: name }));
  const hasRight = (id: string | null, right: 'isMember' | 'canManage'): boolean =>
    id === NEW_ENTRY || organizations.some((entry) => entry.id === id && entry[right]);

  const school = resolveLevel(listChildren(null), true, choices.school);
  const schoolClass = resolveLevel(
    listChildren(school.value),
    hasRight(school.value, 'isMember'),
    choices.schoolClass,
  );
  const taskOptions = tasks
    .filter((task) => task.schoolClass.id === schoolClass.value)
    .map(({ id, title }) => ({ value: id, label: title }));
  return {
    school,
    schoolClass,
    task: resolveLevel(taskOptions, hasRight(schoolClass.value, 'canManage'), choices.task),
  };
}

export function createNamesSchema({ school, schoolClass }: RoomHierarchy): z.ZodType<RoomNames, RoomNames> {
  return z.object({
    name: nameSchema,
    schoolName: school.value === NEW_ENTRY ? nameSchema : z.string(),
    className: schoolClass.value === NEW_ENTRY ? nameSchema : z.string(),
  });
}

/** The server takes either an id or a new entry on each level, and nothing above an id. */
export function buildRoomCreation(
  hierarchy: RoomHierarchy,
  names: RoomNames,
  newTask: TaskFields | null,
): RoomCreation {
  const { school, schoolClass, task } = hierarchy;
  const { name } = names;
  if (task.value !== NEW_ENTRY) return { name, taskId: task.value };
  if (schoolClass.value !== NEW_ENTRY) return { name, newTask, classId: schoolClass.value };
  const inNewClass = { name, newTask, newClassName: names.className };
  return school.value === NEW_ENTRY
    ? { ...inNewClass, newSchoolName: names.schoolName }
    : { ...inNewClass, schoolId: school.value };
}
