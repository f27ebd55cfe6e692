import type { Screens } from '@/app/navigation/area';
import { GroupMembersScreen } from './GroupMembersScreen';
import { GroupRequestsScreen } from './GroupRequestsScreen';
import { GroupScreen } from './GroupScreen';
import { GroupsScreen } from './GroupsScreen';
import { NewGroupScreen } from './NewGroupScreen';
import type { GroupParams } from './routes';

export const groupScreens: Screens<GroupParams> = {
  Groups: () => GroupsScreen,
  Group: () => GroupScreen,
  NewGroup: () => NewGroupScreen,
  GroupMembers: () => GroupMembersScreen,
  GroupRequests: () => GroupRequestsScreen,
};
