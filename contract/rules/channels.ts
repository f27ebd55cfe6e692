export type Channel = 'email' | 'phone';

export function channelOf(contact: string): Channel {
  return contact.includes('@') ? 'email' : 'phone';
}
