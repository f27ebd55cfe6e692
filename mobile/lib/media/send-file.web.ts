import type { Transfer } from './send-file';

/** `fetch` reports no progress of what it sends. */
export async function sendFile(uri: string, transfer: Transfer): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob());
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', transfer.url);
    Object.entries(transfer.headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => transfer.onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = reject;
    transfer.signal.onabort = () => request.abort();
    request.send(form);
  });
}
