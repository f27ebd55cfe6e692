import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { PAGE_FONTS } from '@vouch/contract/rules/page-fonts';
import { runExpo } from './expo';
import { speedUpPage } from './speed-up-page';

const OUTPUT = 'mobile/dist';
const BASE_URL = '/app';
const STAMP = join(OUTPUT, '.sources');
const NOT_SOURCES = /^(node_modules|dist|test|ios|android|\..*|.*\.test\.tsx?)$/;

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCES.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...filesUnder('contract/rules'), ...filesUnder('mobile')])
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

const listOutput = (): string[] => readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' });

/** The export's own names hold a hash, which the public pages cannot know. */
function copyPageFonts(): void {
  for (const path of listOutput()) {
    const font = PAGE_FONTS.find(({ file }) => basename(path).startsWith(`${file}.`));
    if (font) cpSync(join(OUTPUT, path), join(OUTPUT, 'fonts', `${font.file}.ttf`));
  }
}

/** Writes the web app to mobile/dist, compressed ahead of time, unless it is there for these very sources. */
export function exportWeb(): void {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Building the web app, which takes a minute or two the first time…');
  runExpo('export --platform web', { WEB_BASE_URL: BASE_URL, EXPO_PUBLIC_API_URL: '' });
  speedUpPage(OUTPUT, BASE_URL, listOutput());
  copyPageFonts();
  for (const name of listOutput().filter((file) => /\.(js|css|ttf)$/.test(file))) {
    const content = readFileSync(join(OUTPUT, name));
    writeFileSync(join(OUTPUT, `${name}.gz`), gzipSync(content));
    writeFileSync(
      join(OUTPUT, `${name}.br`),
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 8 } }),
    );
  }
  writeFileSync(STAMP, sources);
}
