import type { LinkingOptions } from '@react-navigation/native';
import { LINK_ROOT, linkSource } from '@/lib/opened-link';
import { paths, type StackParams } from './routes';

const { Home, Search, Marketplace, Wallet, Profile, ...stackPaths } = paths;

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['vouch://'],
  config: {
    path: LINK_ROOT,
    // Puts the tabs under a linked screen, so that Back leads Home.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Home, Search, Marketplace, Wallet, Profile } }, ...stackPaths },
  },
  ...linkSource,
};
