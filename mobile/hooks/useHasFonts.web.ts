import { fontFiles } from '@/constants/font-files';
import { ICON_FONT } from '@/constants/tokens';

// index.html has already asked for the files. An icon has no fallback worth showing meanwhile.
for (const [family, url] of Object.entries(fontFiles))
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: family === ICON_FONT ? 'block' : 'swap' }));

/** A browser swaps fonts in as they arrive. */
export function useHasFonts(): boolean {
  return true;
}
