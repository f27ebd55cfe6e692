import { openScreen } from '@/app/navigation/navigate';

let receive: ((uris: string[]) => void) | undefined;

/** Opens the camera, and hands over the clip's local address if one is recorded. */
export function recordClip(onRecorded: (uris: string[]) => void): void {
  receive = onRecorded;
  openScreen('RecordClip');
}

export function deliverClip(uri: string): void {
  receive?.([uri]);
  receive = undefined;
}
