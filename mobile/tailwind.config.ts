import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { colors, fonts, radii, sizes, textSizes } from './constants/tokens';

function mapValues<From, To>(source: Record<string, From>, change: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(source).map(([name, value]) => [name, change(value)]));
}

const px = (points: number): string => `${points}px`;

export default {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  presets: [nativewind],
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: mapValues(fonts, (family) => [family, 'sans-serif']),
    fontSize: mapValues(textSizes, ([size, lineHeight]): [string, string] => [px(size), px(lineHeight)]),
    extend: {
      borderRadius: mapValues(radii, px),
      keyframes: { rise: { from: { transform: 'translateY(100%)' } } },
      animation: { rise: 'rise 300ms cubic-bezier(0.2, 0.8, 0.2, 1)' },
      maxWidth: { column: px(sizes.column), wide: px(sizes.wideColumn) },
    },
  },
} satisfies Config;
