import { countOf } from '@vouch/contract/rules/text';
import {
  describeSizeLimit,
  findClipLengthProblem,
  MAX_CLIP_SECONDS,
  MAX_UPLOAD_BYTES,
  type UploadKind,
} from '@vouch/contract/rules/uploads';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';

async function offerSettings(title: string, message: string): Promise<void> {
  if (await confirm({ title, message, confirmLabel: 'Open Settings', cancelLabel: 'Not now' })) {
    await Linking.openSettings();
  }
}

function findProblem(kind: UploadKind, { fileSize = 0, duration }: ImagePickerAsset): string | undefined {
  if (fileSize > MAX_UPLOAD_BYTES[kind]) return describeSizeLimit(kind);
  // Phones give milliseconds, and browsers seconds, or Infinity when a file does not say.
  const seconds = (duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
  return Number.isFinite(seconds) ? findClipLengthProblem(seconds) : undefined;
}

/** Opens the system's picker, and gives the local addresses of what is within the limits. It says what was left out. */
export async function pickMedia(kind: UploadKind, limit = 1): Promise<string[]> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) {
    await offerSettings(
      'Allow access to your photos',
      'Photo access is off for Vouch. You can turn it on in Settings.',
    );
    return [];
  }
  const picked = await launchImageLibraryAsync({
    mediaTypes: kind === 'image' ? 'images' : 'videos',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    quality: 0.9,
    videoMaxDuration: MAX_CLIP_SECONDS,
    // Otherwise iOS hands over HEIC and HEVC, which the server and most browsers cannot read.
    videoExportPreset: VideoExportPreset.H264_1280x720,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(() => toast(`That file could not be opened as ${kind === 'image' ? 'a photo' : 'a video'}.`));

  const assets = picked?.assets ?? [];
  const fitting = assets.filter((asset) => !findProblem(kind, asset));
  const problem = assets.map((asset) => findProblem(kind, asset)).find(Boolean);
  if (problem) toast(problem);
  else if (fitting.length > limit)
    toast(`There was room for ${countOf(limit, 'more photo')}, so the rest were left out.`);
  return fitting.slice(0, limit).map(({ uri }) => uri);
}
