import type { Paths } from '@/app/navigation/area';

export type ProfileParams = {
  Profile: undefined;
  UserProfile: { id: string };
  Followers: { id: string };
  Following: { id: string };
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
  Followers: 'users/:id/followers',
  Following: 'users/:id/following',
  EditProfile: 'profile/edit',
  Settings: 'settings',
  ChangeContact: 'settings/contact',
  Interests: 'interests',
  FollowPeople: 'follow',
  Blocked: 'settings/blocked',
};
