import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { signOut } from '@/lib/sign-out';
import { checkConnection } from '@/stores/connection';
import { openApp, press, type } from '@/test/app';
import { contents } from '@/test/file-system';
import { api, signUp } from '@/test/server';

jest.mock('expo-file-system', () => jest.requireActual('@/test/file-system'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useRef } = jest.requireActual('react');
  const granted = [{ granted: true }, jest.fn(), jest.fn()];
  function CameraView({ ref, onCameraReady }) {
    const finish = useRef();
    useImperativeHandle(ref, () => ({
      recordAsync: () => new Promise((resolve) => (finish.current = resolve)),
      stopRecording: () => finish.current({ uri: 'file:///cache/clip.mov' }),
    }));
    useEffect(() => onCameraReady());
    return null;
  }
  return { CameraView, useCameraPermissions: () => granted, useMicrophonePermissions: () => granted };
});

const CLIP = 'file:///cache/clip.mov';
const keptFiles = () => [...contents.keys()].filter((uri) => uri.startsWith('file:///documents'));
const clipsOf = async ({ token, user }) => (await api(`GET /users/${user.id}/posts?kind=clip`, { token })).items;
const pickClip = (duration) =>
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ assets: [{ uri: CLIP, duration }] });

beforeEach(() => contents.set(CLIP, readFileSync(require.resolve('../../../server/uploads/fixtures/geotagged.mov'))));

it('publishes a post, shows it on Home in its own feed only, and likes it with a haptic', async () => {
  const ana = await signUp({ interestsSocial: ['Pets', 'Music', 'Cars'], interestsPro: ['Legal', 'Sales', 'Finance'] });
  await openApp({ as: ana });
  await press('Compose');
  await type('Text', 'Hello from a phone');
  await press('Publish');
  await screen.findByText('Hello from a phone');

  jest.mocked(impactAsync).mockClear();
  const card = screen.getAllByTestId('post').find((post) => within(post).queryByText('Hello from a phone'));
  fireEvent.press(within(card).getByRole('button', { name: 'Like, 0 likes' }));
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await waitFor(async () => expect((await api('GET /feed', ana)).items[0]).toMatchObject({ likeCount: 1 }));

  await press('Professional', 'radio');
  await screen.findByText(/Lawyers specialise/);
  expect(screen.queryByText('Hello from a phone')).toBeNull();
});

it('leads to Settings when photo access is denied', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await openApp({ as: await signUp(), link: 'compose' });
  await press('Add photos');
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

it('refuses a picked clip over a minute, and publishes a recorded one', async () => {
  const ana = await signUp();
  await openApp({ as: ana, link: 'compose?kind=clip' });
  pickClip(75_000);
  await press('Choose a video');
  await screen.findByText(/This one lasts 75/);

  await press('Record a clip');
  await press('Start recording');
  await press('Stop recording');
  await screen.findByRole('button', { name: 'Remove the video' });
  await press('Publish');
  await screen.findByText('Published');
  expect(await clipsOf(ana)).toMatchObject([{ media: [{ width: 90, height: 160 }] }]);
  expect(keptFiles()).toEqual([]);
});

it('keeps an offline clip through a restart and an emptied cache, then publishes it once', async () => {
  const ana = await signUp();
  await openApp({ as: ana, link: 'compose?kind=clip' });
  pickClip(3000);
  await press('Choose a video');
  await screen.findByRole('button', { name: 'Remove the video' });
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  checkConnection();
  await screen.findByText(/You’re offline/);
  await press('Publish');
  await screen.findByText('Waiting for a connection');

  contents.delete(CLIP);
  globalThis.fetch = globalThis.nodeFetch;
  await openApp();
  await screen.findByText('Your draft was published');
  expect(await clipsOf(ana)).toHaveLength(1);
});

it('wipes a draft’s files on signing out', async () => {
  await openApp({ as: await signUp(), link: 'compose?kind=clip' });
  pickClip(3000);
  await press('Choose a video');
  await press('Save draft');
  await screen.findByText('Saved on this device');
  expect(keptFiles()).toHaveLength(1);
  await signOut();
  expect(keptFiles()).toEqual([]);
});
