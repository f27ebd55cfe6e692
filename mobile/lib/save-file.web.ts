const DOWNLOAD_START_MS = 60_000;

/** A browser's downloads belong to its user. */
export function deleteSavedFiles(): void {}

export async function saveFile(response: Response, fileName: string): Promise<void> {
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
