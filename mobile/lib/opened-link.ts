import { Linking } from 'react-native';

let waiting: Promise<string | null> = Promise.resolve(null);
let follow: ((url: string) => void) | undefined;

/** Holds the link that opened the app, or that came while signed out, until there is a navigator to take it. */
export function watchLinks(): () => void {
  waiting = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (follow) follow(url);
    else waiting = Promise.resolve(url);
  });
  return () => subscription.remove();
}

export function forgetOpenedLink(): void {
  waiting = Promise.resolve(null);
}

export const linkSource = {
  getInitialURL(): Promise<string | null> {
    const link = waiting;
    forgetOpenedLink();
    return link;
  },
  subscribe(listener: (url: string) => void): () => void {
    follow = listener;
    return () => (follow = undefined);
  },
};

export const LINK_ROOT: string | undefined = undefined;
