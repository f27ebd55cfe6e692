import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Color, colors, textScales } from '@/constants/tokens';

const VARIANTS = {
  figure: { size: 'text-figure', weight: 'display', color: 'heading' },
  title: { size: 'text-title', weight: 'bold', color: 'heading' },
  heading: { size: 'text-heading', weight: 'semibold', color: 'heading' },
  body: { size: 'text-body', weight: 'regular', color: 'heading' },
  small: { size: 'text-small', weight: 'regular', color: 'muted' },
  meta: { size: 'text-meta', weight: 'regular', color: 'muted' },
} as const;

const WEIGHTS = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold', display: 'font-display' };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  color?: Color;
}

/** Set size, weight and colour by props. `className` is for layout and alignment. */
export function Text({ variant = 'body', weight, color, className = '', style, ...rest }: TextProps): ReactElement {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' ? textScales.limited : textScales.most}
      className={`${defaults.size} ${WEIGHTS[weight ?? defaults.weight]} ${className}`}
      style={[{ color: colors[color ?? defaults.color] }, style]}
      {...rest}
    />
  );
}
