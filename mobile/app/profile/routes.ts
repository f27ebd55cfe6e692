import type { Paths } from '@/app/navigation/area';

export type ProfileParams = {
  Profile: undefined;
  UserProfile: { id: string };
  EditProfile: undefined;
  Settings: undefined;
  ChangeContact: undefined;
  Interests: undefined;
  FollowPeople: undefined;
  Blocked: undefined;
};

export const profilePaths: Paths<ProfileParams> = {
  Profile: 'profile',
  UserProfile: 'users/:id',
  EditProfile: 'profile/edit',
  Settings: 'settings',
  ChangeContact: 'settings/contact',
  Interests: 'interests',
  FollowPeople: 'follow',
  Blocked: 'settings/blocked',
};
