import { MAX_REASON_CHARACTERS } from '@vouch/contract/rules/accounts';
import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useForm } from '@/hooks/useForm';
import { anyText, requiredText } from '@/lib/field-rules';
import { type Dialog, dismissDialog, useDialog } from '@/stores/dialog';
import { Button } from './Button';
import { ChoiceChips } from './Chip';
import { Field } from './Field';
import { KeyboardAvoidingView } from './keyboard';
import { Text } from './Text';

function DialogCard({ dialog }: { dialog: Dialog }): ReactElement {
  const { title, message, label = 'Reason', suggestions, maxCharacters = MAX_REASON_CHARACTERS, wantsText } = dialog;
  const form = useForm({
    text: wantsText ? requiredText(`Enter the ${label.toLowerCase()}.`, maxCharacters) : anyText(),
  });
  const submit = form.submit(({ text }) => dialog.answer(text));
  return (
    <View className="w-full max-w-sm gap-3 rounded-sheet bg-white p-5">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {!!message && <Text color="muted">{message}</Text>}
      {suggestions && (
        <ChoiceChips
          label="Suggestions"
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={form.values.text}
          onChange={(text) => form.set({ text })}
        />
      )}
      {wantsText && <Field label={label} autoFocus={!suggestions} onSubmitEditing={submit} {...form.field('text')} />}
      <View className="mt-1 gap-2">
        <Button variant={dialog.isDestructive ? 'danger' : 'black'} label={dialog.confirmLabel} onPress={submit} />
        <Button variant="grey" label={dialog.cancelLabel ?? 'Cancel'} onPress={dismissDialog} />
      </View>
    </View>
  );
}

/** Shows what `confirm` and `askReason` ask. */
export function DialogHost(): ReactElement | null {
  const { current } = useDialog();
  if (!current) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={current.title}
      onRequestClose={dismissDialog}
    >
      <View className="flex-1 bg-ink/50">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center px-4 py-12"
          >
            <DialogCard key={current.title} dialog={current} />
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
