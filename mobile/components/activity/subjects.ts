import type { SubjectType } from '@vouch/contract/rules/activity';
import { openScreen, openTab } from '@/app/navigation/navigate';
import type { Tone } from '@/components/Badge';
import type { IconName } from '@/components/Icon';

interface Subject {
  icon: IconName;
  tone: Tone;
  open: (id: string) => void;
}

/** How each kind of Activity looks, and where it leads. */
export const SUBJECTS: Record<SubjectType, Subject> = {
  ask: { icon: 'help-buoy-outline', tone: 'coin', open: (id) => openScreen('AskDetail', { id }) },
  referral: { icon: 'people-outline', tone: 'coin', open: (id) => openScreen('Referral', { id }) },
  wallet: { icon: 'wallet-outline', tone: 'wallet', open: () => openTab('Wallet') },
  security: { icon: 'shield-checkmark-outline', tone: 'neutral', open: () => openScreen('Security') },
  cashout: { icon: 'cash-outline', tone: 'wallet', open: (id) => openScreen('Cashout', { id }) },
  payment: { icon: 'card-outline', tone: 'wallet', open: (id) => openScreen('Payment', { id }) },
  earnings: { icon: 'sparkles-outline', tone: 'coin', open: () => openScreen('CreatorEarnings') },
  user: { icon: 'person-outline', tone: 'neutral', open: (id) => openScreen('UserProfile', { id }) },
  post: { icon: 'chatbubble-outline', tone: 'neutral', open: (id) => openScreen('PostDetail', { id }) },
  group: { icon: 'people-circle-outline', tone: 'neutral', open: (id) => openScreen('Group', { id }) },
  groupRequests: { icon: 'person-add-outline', tone: 'neutral', open: (id) => openScreen('GroupRequests', { id }) },
  order: { icon: 'bag-handle-outline', tone: 'mint', open: (id) => openScreen('Order', { id }) },
  listing: { icon: 'pricetag-outline', tone: 'mint', open: (id) => openScreen('Listing', { id }) },
  collab: { icon: 'megaphone-outline', tone: 'info', open: (id) => openScreen('Collab', { id }) },
};
