import type { ComponentType, ReactElement } from 'react';
import { DraftSync } from '@/components/compose/DraftSync';
import { PinSheet } from '@/components/wallet/PinSheet';

/** Parts that stay mounted, beside the screens, while a member is in the app. One line for each. */
const PARTS: ComponentType[] = [DraftSync, PinSheet];

export function Background(): ReactElement[] {
  return PARTS.map((Part, index) => <Part key={index} />);
}
