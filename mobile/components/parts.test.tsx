import { defaultScheduler, notifyManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parseHandle } from '@vouch/contract/rules/accounts';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { goBack, navigationRef, openScreen } from '@/app/navigation/navigate';
import { screens } from '@/app/navigation/screens';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { askPin } from '@/stores/wallet';
import { openApp, press, type } from '@/test/app';
import { signUp } from '@/test/server';
import { Button } from './Button';
import { Field } from './Field';
import { Loaded } from './Loaded';
import { Problem } from './Notice';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';

// Two small screens, made of the shared parts alone, stand in the places of real ones.
function Overview() {
  const me = useRead('GET /me');
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  return (
    <Screen title="Overview">
      <Loaded query={me}>{({ handle }) => <Text>Known as {handle}</Text>}</Loaded>
      <Text>Noted: {note}</Text>
      <Button label="Rename" onPress={() => openScreen('EditProfile')} />
      <Button label="Add a note" onPress={() => setIsOpen(true)} />
      <Sheet title="A note" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Field label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    </Screen>
  );
}

function Rename() {
  const save = useWrite('PATCH /me', { inline: true, onSuccess: goBack });
  const form = useForm({ handle: parseHandle }, { write: save });
  const send = form.submit((body) => save.run({ body }));
  return (
    <Screen title="New handle" hasUnsaved={form.isUnsaved} footer={<Button label="Save" onPress={send} />}>
      <Field label="Handle" {...form.field('handle')} />
      <Problem error={form.error} onRetry={save.retry} />
    </Screen>
  );
}

const currentScreen = () => navigationRef.getCurrentRoute().name;

beforeEach(async () => {
  Object.assign(screens, { Home: () => Overview, EditProfile: () => Rename });
  await openApp({ as: await signUp() });
});

afterEach(() => notifyManager.setScheduler(defaultScheduler));

it('shows the form’s own problem, and then the server’s, beside the field', async () => {
  const { user: other } = await signUp();
  await press('Rename');
  await type('Handle', 'a');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('A handle has 3 to 30 characters.');
  await type('Handle', other.handle);
  await press('Save');
  await screen.findByText('Someone else has that handle.');
  expect(screen.getByLabelText('Handle')).toHaveProp('accessibilityHint', 'Someone else has that handle.');
});

it('offers Retry after a lost reply, then goes back unasked to a screen that shows the change', async () => {
  const handle = `h${Math.random().toString(36).slice(2)}`;
  await screen.findByText(/Known as/);
  await press('Rename');
  await type('Handle', handle);
  globalThis.fetch = async (url, init) => {
    const response = await globalThis.nodeFetch(url, init);
    if (init.method !== 'PATCH') return response;
    globalThis.fetch = globalThis.nodeFetch;
    throw new TypeError('Network request failed');
  };
  await press('Save');
  await screen.findByText(/could not confirm the result/);
  // As on a busy phone, the reply now comes before the form has been drawn as busy.
  notifyManager.setScheduler((notify) => setTimeout(notify, 1000));
  await press('Retry');
  expect(await screen.findByText(`Known as ${handle}`)).toBeOnTheScreen();
  expect(currentScreen()).toBe('Home');
});

it('asks before typed text is lost', async () => {
  await press('Rename');
  await type('Handle', 'half');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('half');
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(currentScreen()).toBe('Home'));
});

it('opens a sheet whose field takes input, and closes it', async () => {
  await press('Add a note');
  await type('Note', 'Call first');
  await press('Close');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  expect(await screen.findByText('Noted: Call first')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes the topmost sheet on the back button, also when the one below was drawn again', async () => {
    await press('Add a note');
    await screen.findByLabelText('Note');
    const pin = askPin();
    await screen.findByText('Enter your PIN');
    fireEvent.changeText(screen.getByLabelText('Note', { includeHiddenElements: true }), 'Call first');
    DeviceEventEmitter.emit('hardwareBackPress');
    await waitFor(() => expect(screen.queryByText('Enter your PIN')).toBeNull());
    expect(await pin).toBeUndefined();
    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });
}
