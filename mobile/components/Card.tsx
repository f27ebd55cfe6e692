import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cardShadow } from '@/constants/tokens';
import { Touchable } from './Touchable';

interface PanelProps {
  children: ReactNode;
  /** Makes the whole panel one button, so it must hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  className?: string;
}

function Panel({ onPress, ...rest }: PanelProps & { style?: typeof cardShadow }): ReactElement {
  return onPress ? <Touchable onPress={() => onPress()} {...rest} /> : <View {...rest} />;
}

/** A white card. `flush` leaves out the padding and gaps, for media that runs edge to edge. */
export function Card({ flush, className = '', ...rest }: PanelProps & { flush?: boolean }): ReactElement {
  const inside = flush ? 'overflow-hidden' : 'gap-3 p-3';
  return <Panel style={cardShadow} className={`rounded-card bg-white ${inside} ${className}`} {...rest} />;
}

/** The bordered row inside a card, for the thing on offer. */
export function Strip({ className = '', ...rest }: PanelProps): ReactElement {
  return (
    <Panel className={`flex-row items-center gap-3 rounded-strip border border-line p-2.5 ${className}`} {...rest} />
  );
}
