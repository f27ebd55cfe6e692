import { invalid } from '../platform/refusal';
import type { CleanFile } from './recognise';

const MAX_SENT_MEGAPIXELS = 64;
const MAX_SENT_EDGE_PIXELS = 20_000;
const MAX_STORED_EDGE_PIXELS = 2048;

function refuseDamaged(): never {
  throw invalid('damaged_file', 'That image is damaged or incomplete.', 'file');
}

/** Turns an image upright, scales it down and encodes it anew, which leaves all its metadata behind. */
export async function cleanImage(sentPath: string, cleanPath: string): Promise<CleanFile> {
  const { default: sharp } = await import('sharp');
  // Its cache would keep the temporary file open.
  sharp.cache(false);
  const image = sharp(sentPath, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const sent = await image.metadata().catch(refuseDamaged);
  if (
    sent.width * sent.height > MAX_SENT_MEGAPIXELS * 1e6 ||
    Math.max(sent.width, sent.height) > MAX_SENT_EDGE_PIXELS
  ) {
    throw invalid(
      'image_too_big',
      `That image is ${sent.width} by ${sent.height} pixels. The most is ${MAX_SENT_MEGAPIXELS} megapixels, and ${MAX_SENT_EDGE_PIXELS} pixels on a side.`,
      'file',
    );
  }
  const { width, height } = await image
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 84 })
    .toFile(cleanPath)
    .catch(refuseDamaged);
  return { extension: '.jpg', mediaType: 'image/jpeg', width, height };
}
