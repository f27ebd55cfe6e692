import { setStringAsync } from 'expo-clipboard';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';

/** Copies the address. A browser may refuse once the tap is a moment old, so then it is shown with a button. */
export async function shareLink(text: string, url: string): Promise<void> {
  const isCopied =
    (await setStringAsync(url).catch(() => false)) ||
    ((await confirm({ title: text, message: url, confirmLabel: 'Copy link' })) && (await setStringAsync(url)));
  if (isCopied) toast('Link copied');
}
