import { findClipLengthProblem } from '@vouch/contract/rules/uploads';
import type { Input } from 'mediabunny';
import { invalid, Refusal } from '../platform/refusal';
import { type CleanFile, unsupportedFile } from './recognise';

type Mediabunny = typeof import('mediabunny');

/** A minute at 240 frames a second. */
const MAX_FRAMES = 15_000;
const MISSING_END_SECONDS = 0.25;

function damaged(): Refusal {
  return invalid('damaged_file', 'That clip is damaged or incomplete.', 'file');
}

function requireShort(seconds: number): void {
  const problem = findClipLengthProblem(seconds);
  if (problem) throw invalid('clip_too_long', problem, 'file');
}

async function remux(bunny: Mediabunny, sent: Input, clean: Input, cleanPath: string): Promise<CleanFile> {
  const video = await sent.getPrimaryVideoTrack();
  if (!video) throw damaged();
  requireShort(await sent.computeDuration());
  const { packetCount: sentFrames } = await video.computePacketStats(MAX_FRAMES + 1);
  if (sentFrames > MAX_FRAMES) throw unsupportedFile('A clip can have at most 240 frames a second.');

  const isWebM = (await sent.getFormat()) instanceof bunny.MatroskaInputFormat;
  const format = isWebM ? new bunny.WebMOutputFormat() : new bunny.Mp4OutputFormat({ fastStart: false });
  const conversion = await bunny.Conversion.init({
    input: sent,
    output: new bunny.Output({ format, target: new bunny.FilePathTarget(cleanPath) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.includes(video)) {
    throw unsupportedFile('That clip’s video format cannot be played here. Save it as an H.264 MP4.');
  }
  await conversion.execute();

  // A file that was cut off copies without an error, and comes out shorter than its header says.
  const copied = await clean.getPrimaryVideoTrack();
  if (!copied) throw damaged();
  const statedSeconds = (await sent.getDurationFromMetadata()) ?? 0;
  if ((await clean.computeDuration()) < statedSeconds - MISSING_END_SECONDS) throw damaged();
  return {
    extension: format.fileExtension,
    mediaType: format.mimeType,
    width: await copied.getDisplayWidth(),
    height: await copied.getDisplayHeight(),
  };
}

/** Copies a clip's picture and sound into a new container. Tags, XMP and timed metadata, with any location, stay behind. */
export async function cleanClip(sentPath: string, cleanPath: string): Promise<CleanFile> {
  const bunny = await import('mediabunny');
  const formats = [bunny.MP4, bunny.QTFF, bunny.WEBM];
  const open = (path: string): Input => new bunny.Input({ formats, source: new bunny.FilePathSource(path) });
  const [sent, clean] = [open(sentPath), open(cleanPath)];
  try {
    return await remux(bunny, sent, clean, cleanPath);
  } catch (error) {
    throw error instanceof Refusal || (error instanceof Error && 'syscall' in error) ? error : damaged();
  } finally {
    sent.dispose();
    clean.dispose();
  }
}
