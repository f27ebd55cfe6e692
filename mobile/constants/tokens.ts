/** The look, defined once. Each name is also a class: `bg-page`, `text-muted`, `rounded-card`, `font-bold`. */
export const colors = {
  ink: '#000000',
  heading: '#111827',
  muted: '#4B5563',
  /** Outlines and large icons only: too pale for text on white. */
  faint: '#8B93A1',
  line: '#E5E7EB',
  page: '#F3F4F8',
  white: '#FFFFFF',
  link: '#2563EB',
  mint: '#26FF91',
  'mint-tint': '#CCFFE5',
  service: '#1B19A8',
  'service-tint': '#EEF2FF',
  wallet: '#532ADB',
  'wallet-tint': '#EDE9FE',
  coin: '#A16207',
  'coin-deep': '#854D0E',
  'coin-tint': '#FEF9C3',
  success: '#15803D',
  coupon: '#047857',
  'success-tint': '#ECFDF5',
  danger: '#DC2626',
  'danger-deep': '#B91C1C',
  'danger-tint': '#FEF2F2',
} as const;
export type Color = keyof typeof colors;

export const gradients = {
  product: ['#C5F8CE', '#F9FAFB'],
  service: ['#E0DBFF', '#F9FAFB'],
  wallet: ['#BCB9FF', colors.white],
} as const;
export type Gradient = keyof typeof gradients;

export const fonts = {
  regular: 'OpenSans_400Regular',
  semibold: 'OpenSans_600SemiBold',
  bold: 'OpenSans_700Bold',
  wordmark: 'Poppins_300Light',
  display: 'Poppins_600SemiBold',
} as const;

/** Size and line height. */
export const textSizes = {
  figure: [36, 46],
  title: [21, 28],
  heading: [16, 22],
  body: [15, 22],
  small: [13, 19],
  meta: [12, 17],
} satisfies Record<string, [number, number]>;

export const radii = { strip: 8, control: 12, bar: 14, card: 16, sheet: 20 } as const;

export const sizes = { gutter: 12, target: 44, tabBar: 49, column: 600, wideColumn: 1100 } as const;

export const cardShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.12)' } as const;
