import type { ComponentType, ReactElement } from 'react';
import { PushListener } from '@/components/activity/PushListener';
import { DraftSync } from '@/components/compose/DraftSync';
import { PinSheet } from '@/components/wallet/PinSheet';

/** Parts that stay mounted, beside the screens, while a member is in the app. One line for each. */
const PARTS: ComponentType[] = [DraftSync, PinSheet, PushListener];

export function Background(): ReactElement[] {
  return PARTS.map((Part, index) => <Part key={index} />);
}
