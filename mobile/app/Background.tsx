import type { ComponentType, ReactElement } from 'react';

/** Parts that stay mounted, beside the screens, while a member is in the app. One line for each. */
const PARTS: ComponentType[] = [];

export function Background(): ReactElement[] {
  return PARTS.map((Part, index) => <Part key={index} />);
}
