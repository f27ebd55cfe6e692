import { open } from 'node:fs/promises';
import { findClipLengthProblem, MEBIBYTE } from '@vouch/contract/rules/uploads';
import type { Input, InputVideoTrack, Output, StreamTargetChunk } from 'mediabunny';
import { invalid, Refusal } from '../platform/refusal';
import { isCutOff } from './cut-off';
import { type CleanFile, unsupportedFile } from './recognise';

type Mediabunny = typeof import('mediabunny');

/** A minute at 240 frames a second. */
const MAX_FRAMES = 15_000;
const MISSING_END_SECONDS = 0.25;

function damaged(): Refusal {
  return invalid('damaged_file', 'That clip is damaged or incomplete.', 'file');
}

/** A file that was cut off would be copied without an error, so its length is checked against its header. */
async function requireWholeAndShort(clip: Input, video: InputVideoTrack): Promise<void> {
  const endSeconds = await clip.computeDuration();
  const problem = findClipLengthProblem(endSeconds - Math.max(0, await clip.getFirstTimestamp()));
  if (problem) throw invalid('clip_too_long', problem, 'file');
  if ((await video.computePacketStats(MAX_FRAMES + 1)).packetCount > MAX_FRAMES) {
    throw unsupportedFile('A clip can have at most 240 frames a second.');
  }
  if (endSeconds < ((await clip.getDurationFromMetadata()) ?? 0) - MISSING_END_SECONDS) throw damaged();
}

async function copyTracks(bunny: Mediabunny, input: Input, video: InputVideoTrack, output: Output): Promise<void> {
  const conversion = await bunny.Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  if (!conversion.utilizedTracks.includes(video)) {
    throw unsupportedFile('That clip’s video format cannot be played here. Save it as an H.264 MP4.');
  }
  for (const track of output.tracks) track.metadata.name = undefined;
  await conversion.execute();
}

/** Copies a clip's picture and sound into a new container. Tags, XMP and timed metadata, with any location, stay behind. */
export async function cleanClip(sentPath: string, cleanPath: string): Promise<CleanFile> {
  const bunny = await import('mediabunny');
  bunny.Logging.level = bunny.LogLevel.Silent;
  const formats = [bunny.MP4, bunny.QTFF, bunny.WEBM];
  const clip = new bunny.Input({ formats, source: new bunny.FilePathSource(sentPath) });
  // The library's own file target leaves its file open when a copy is given up.
  const file = await open(cleanPath, 'w');
  const writable = new WritableStream<StreamTargetChunk>({
    write: async ({ data, position }) => void (await file.write(data, 0, data.length, position)),
  });
  try {
    const video = await clip.getPrimaryVideoTrack();
    if (!video) throw unsupportedFile('That file holds no video.');
    const isWebM = (await clip.getFormat()) === bunny.WEBM;
    if (!isWebM && (await isCutOff(sentPath))) throw damaged();
    await requireWholeAndShort(clip, video);
    const format = isWebM ? new bunny.WebMOutputFormat() : new bunny.Mp4OutputFormat({ fastStart: false });
    const target = new bunny.StreamTarget(writable, { chunked: true, chunkSize: MEBIBYTE });
    await copyTracks(bunny, clip, video, new bunny.Output({ format, target }));
    return {
      extension: format.fileExtension,
      mediaType: format.mimeType,
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
    };
  } catch (error) {
    if (error instanceof bunny.UnsupportedInputFormatError) throw unsupportedFile();
    throw error instanceof Refusal || (error instanceof Error && 'syscall' in error) ? error : damaged();
  } finally {
    clip.dispose();
    await file.close();
  }
}
