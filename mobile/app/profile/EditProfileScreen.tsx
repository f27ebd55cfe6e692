import { MAX_BIO_CHARACTERS, MAX_NAME_CHARACTERS, parseHandle } from '@vouch/contract/rules/accounts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { goBack } from '@/app/navigation/navigate';
import { AccountTypeChoice } from '@/components/auth/AccountTypeChoice';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useForm } from '@/hooks/useForm';
import { useImageUpload } from '@/hooks/useImageUpload';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { anyText, requiredText } from '@/lib/field-rules';
import { useMe } from '@/stores/session';

const RULES = {
  displayName: requiredText('Enter your name.', MAX_NAME_CHARACTERS),
  handle: parseHandle,
  bio: anyText(MAX_BIO_CHARACTERS),
};

export function EditProfileScreen(): ReactElement {
  const me = useMe();
  const [choices, setChoices] = useState<{ avatarUrl?: string | null; type?: 'member' | 'business' }>({});
  const { avatarUrl, type } = { ...me, ...choices };
  const upload = useImageUpload();
  const save = useSaveProfile(goBack);
  const form = useForm(RULES, { initial: me, write: save });
  const send = form.submit((values) => save.run({ body: { ...values, ...choices } }));
  const hasNewChoice = (avatarUrl !== me.avatarUrl || type !== me.type) && !save.isBusy && !save.isDone;

  async function changePhoto(): Promise<void> {
    const url = await upload.pick();
    if (url) setChoices((before) => ({ ...before, avatarUrl: url }));
  }

  return (
    <Screen
      white
      title="Edit profile"
      hasUnsaved={form.isUnsaved || hasNewChoice}
      footer={<Button label="Save" isBusy={save.isBusy} disabled={upload.isBusy} onPress={send} />}
    >
      <View className="items-center gap-3 pt-2">
        <Avatar person={{ displayName: form.values.displayName, avatarUrl }} size={96} />
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            capsule
            variant="outline"
            icon="camera-outline"
            label={
              upload.isBusy
                ? `Uploading ${Math.round(upload.progress * 100)}%`
                : avatarUrl
                  ? 'Change photo'
                  : 'Add a photo'
            }
            isBusy={upload.isBusy}
            onPress={changePhoto}
          />
          {!!avatarUrl && (
            <Button
              capsule
              variant="plain"
              label="Remove"
              aria-label="Remove photo"
              onPress={() => setChoices({ ...choices, avatarUrl: null })}
            />
          )}
        </View>
      </View>
      <Field label="Name" autoComplete="name" autoCapitalize="words" {...form.field('displayName')} />
      <Field
        label="Handle"
        hint="How people find you."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('handle')}
      />
      <Field label="Bio" multiline hint={`Up to ${MAX_BIO_CHARACTERS} characters.`} {...form.field('bio')} />
      {type !== 'admin' && (
        <AccountTypeChoice value={type} onChange={(chosen) => setChoices({ ...choices, type: chosen })} />
      )}
      <Problem error={form.error} onRetry={send} />
    </Screen>
  );
}
