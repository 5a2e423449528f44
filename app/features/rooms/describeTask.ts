import type { TaskDescription } from '@/types/room';

export function describeTask({ school, schoolClass, title }: TaskDescription): string {
  return [school.name, schoolClass.name, title].join(' · ');
}
