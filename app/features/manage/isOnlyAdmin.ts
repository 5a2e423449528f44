import type { OrganizationDetail } from '@/types/room';

/** The server refuses to demote or remove the only admin. */
export function isOnlyAdmin({ members }: OrganizationDetail, userId: string): boolean {
  const admins = members.filter(({ isAdmin }) => isAdmin);
  return admins.length === 1 && admins[0].userId === userId;
}
