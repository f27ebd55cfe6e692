import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { colors, ICON_FONT } from '@/constants/tokens';
import type { IconProps } from './Icon';

/** One element, where the library's icon is five components and a search of the page's fonts. A feed shows dozens. */
export function Icon({ name, size = 20, color = 'heading' }: IconProps): ReactElement {
  const font = `${size}px/${size}px ${ICON_FONT}`;
  return (
    <span
      aria-hidden
      style={{ font, color: colors[color], width: size, height: size, flex: 'none', userSelect: 'none' }}
    >
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
