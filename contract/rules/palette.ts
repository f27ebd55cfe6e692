/** The colours of the app and of the server's public pages. */
export const PALETTE = {
  ink: '#000000',
  heading: '#111827',
  card: '#FFFFFF',
  page: '#F3F4F8',
  line: '#E5E7EB',
  secondary: '#4B5563',
  link: '#2563EB',
  coin: '#A16207',
  coinInk: '#854D0E',
  coinTint: '#FEF9C3',
  success: '#15803D',
  danger: '#DC2626',
  noticeTint: '#EEF2FF',
} as const;
