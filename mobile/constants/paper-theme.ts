import { colors, fonts, radii } from './tokens';

const font = { fontFamily: fonts.regular, letterSpacing: 0 };

/** Give this to a Paper part as its `theme`. There is no provider, so Paper stays out of the app's start. */
export const paperTheme = {
  roundness: radii.control,
  colors: {
    primary: colors.ink,
    background: colors.white,
    onSurface: colors.heading,
    onSurfaceVariant: colors.muted,
    outline: colors.faint,
    error: colors.danger,
  },
  fonts: { bodyLarge: font, bodySmall: font },
};
