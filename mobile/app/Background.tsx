import type { ComponentType, ReactElement } from 'react';
import { PinSheet } from '@/components/wallet/PinSheet';

/** Parts that stay mounted, beside the screens, while a member is in the app. One line for each. */
const PARTS: ComponentType[] = [PinSheet];

export function Background(): ReactElement[] {
  return PARTS.map((Part, index) => <Part key={index} />);
}
