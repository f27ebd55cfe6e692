import { useAction, type Write } from '@/hooks/useWrite';
import { downloadFile } from '@/lib/api/download';

export function useDownloadMyData(): Write<void, void> {
  return useAction(() => downloadFile('GET /me/export', {}, 'my-data.zip'), { refresh: false });
}
