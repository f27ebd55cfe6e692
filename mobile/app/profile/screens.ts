import type { Screens } from '@/app/navigation/area';
import { BlockedScreen } from './BlockedScreen';
import { ChangeContactScreen } from './ChangeContactScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { FollowPeopleScreen } from './FollowPeopleScreen';
import { FollowsScreen } from './FollowsScreen';
import { InterestsScreen } from './InterestsScreen';
import { ProfileScreen } from './ProfileScreen';
import type { ProfileParams } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { UserProfileScreen } from './UserProfileScreen';

export const profileScreens: Screens<ProfileParams> = {
  Profile: () => ProfileScreen,
  UserProfile: () => UserProfileScreen,
  Followers: () => FollowsScreen,
  Following: () => FollowsScreen,
  EditProfile: () => EditProfileScreen,
  Settings: () => SettingsScreen,
  ChangeContact: () => ChangeContactScreen,
  Interests: () => InterestsScreen,
  FollowPeople: () => FollowPeopleScreen,
  Blocked: () => BlockedScreen,
};
