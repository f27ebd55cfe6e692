import type { Group } from '@vouch/contract/api/groups';

export function isMember({ membership }: Group): boolean {
  return membership === 'owner' || membership === 'member';
}

export function canRead(group: Group): boolean {
  return !group.isPrivate || isMember(group);
}
