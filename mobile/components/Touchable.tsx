import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be pressed: a button to screen readers, dimmed under the finger. */
export function Touchable({ className = '', ...rest }: PressableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...rest} />;
}
