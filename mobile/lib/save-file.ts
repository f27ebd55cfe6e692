import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'downloads');

export function deleteSavedFiles(): void {
  if (folder().exists) folder().delete();
}

/** The file outlives the share sheet, since on Android the chosen app reads it after the sheet has closed. */
export async function saveFile(response: Response, fileName: string): Promise<void> {
  deleteSavedFiles();
  const file = new File(folder(), fileName);
  file.create({ intermediates: true });
  await response.body?.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType: response.headers.get('Content-Type')?.split(';')[0] });
}
