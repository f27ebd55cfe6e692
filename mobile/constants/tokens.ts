import { PALETTE } from '@vouch/contract/rules/palette';

/** The look. Each name is also a class: `bg-page`, `text-muted`, `rounded-card`, `font-bold`. */
export const colors = {
  ink: PALETTE.ink,
  heading: PALETTE.heading,
  muted: PALETTE.secondary,
  faint: PALETTE.faint,
  line: PALETTE.line,
  page: PALETTE.page,
  white: PALETTE.card,
  link: PALETTE.link,
  mint: PALETTE.mint,
  'mint-tint': PALETTE.mintTint,
  service: PALETTE.service,
  'service-tint': PALETTE.noticeTint,
  wallet: PALETTE.wallet,
  'wallet-tint': PALETTE.walletTint,
  coin: PALETTE.coin,
  'coin-deep': PALETTE.coinInk,
  'coin-tint': PALETTE.coinTint,
  success: PALETTE.success,
  coupon: PALETTE.coupon,
  'success-tint': PALETTE.successTint,
  danger: PALETTE.danger,
  'danger-deep': PALETTE.dangerInk,
  'danger-tint': PALETTE.dangerTint,
} as const;
export type Color = keyof typeof colors;

export const gradients = {
  product: [PALETTE.productWash, PALETTE.washEnd],
  service: [PALETTE.serviceWash, PALETTE.washEnd],
  wallet: [PALETTE.walletWash, colors.white],
} as const;
export type Gradient = keyof typeof gradients;

export const fonts = {
  regular: 'OpenSans_400Regular',
  semibold: 'OpenSans_600SemiBold',
  bold: 'OpenSans_700Bold',
  wordmark: 'Poppins_300Light',
  display: 'Poppins_600SemiBold',
} as const;

/** The name that @expo/vector-icons looks its font up by. */
export const ICON_FONT = 'ionicons';

/** Size and line height. */
export const textSizes = {
  figure: [36, 46],
  title: [21, 28],
  heading: [16, 22],
  body: [15, 22],
  small: [13, 19],
  meta: [12, 17],
} satisfies Record<string, [number, number]>;

/** How far text follows the phone's setting. Large figures and fixed bars stop sooner, to leave room for the content. */
export const textScales = { most: 2, limited: 1.3 } as const;

export const radii = { strip: 8, control: 12, bar: 14, card: 16, sheet: 20 } as const;

export const sizes = { gutter: 12, target: 44, tabBar: 49, column: 600, wideColumn: 1100 } as const;

export const cardShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.12)' } as const;
