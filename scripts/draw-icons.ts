// Draws the app's icons from mobile/assets/mark.svg. Run it after changing that file.
import { PALETTE } from '@vouch/contract/rules/palette';
import sharp, { type Sharp } from 'sharp';

const FOLDER = 'mobile/assets';
const SIDE = 1024;

/** The mark, with `margin` cut from each of its sides. */
function mark(margin: number, side = SIDE): Sharp {
  const kept = SIDE - 2 * margin;
  return sharp(`${FOLDER}/mark.svg`).extract({ left: margin, top: margin, width: kept, height: kept }).resize(side);
}

const onBlack = { background: PALETTE.ink };
await mark(128).flatten(onBlack).toFile(`${FOLDER}/icon.png`);
await mark(208, 96).flatten(onBlack).toFile(`${FOLDER}/favicon.png`);
await mark(0).toFile(`${FOLDER}/mark.png`);
