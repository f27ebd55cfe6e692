import { Share } from 'react-native';

/** Opens the system's share. Android ignores a separate `url`, so the address goes inside the message. */
export async function shareLink(text: string, url: string): Promise<void> {
  await Share.share({ message: `${text}\n${url}` });
}
