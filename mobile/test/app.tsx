import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/App';
import { queryClient } from '@/lib/query/cache';
import { endSession, startSession, useSession } from '@/stores/session';

/** Ends the app as closing it would: what is in memory goes, and what is stored stays. */
async function closeApp() {
  await cleanupAsync();
  queryClient.clear();
  useSession.setState({ isRestored: false }, true);
}

/** Starts the whole app, or starts it again. `as` is what `signUp` gives, and `link` a path such as `wallet`. */
export async function openApp({ as = undefined, link = undefined } = {}) {
  if (as) await startSession(as);
  await closeApp();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `vouch://${link}` : null);
  render(<App />);
  await waitFor(() => expect(queryClient.getQueryData(['GET /config', {}])).toBeDefined());
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

afterEach(async () => {
  globalThis.fetch = globalThis.nodeFetch;
  await closeApp();
  await endSession();
});
