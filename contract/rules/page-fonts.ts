/** The app's fonts that the server's public pages use too. The web build puts each at `/app/fonts/<file>.ttf`. */
export const PAGE_FONTS = [
  { file: 'OpenSans_400Regular', family: 'Open Sans', weight: 400 },
  { file: 'OpenSans_600SemiBold', family: 'Open Sans', weight: 600 },
  { file: 'Poppins_300Light', family: 'Poppins', weight: 300 },
];
