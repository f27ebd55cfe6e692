// The address bar holds the link: nothing changes it until the signed-in navigator mounts and reads it.

export const LINK_ROOT = 'app';

export const linkSource = {};

export function watchLinks(): undefined {}

export function forgetOpenedLink(): void {
  history.replaceState(null, '', `/${LINK_ROOT}/`);
}
