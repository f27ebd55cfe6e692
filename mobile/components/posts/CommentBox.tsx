import type { ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import { FieldMessage } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { colors } from '@/constants/tokens';
import type { FieldBinding } from '@/hooks/useForm';

interface CommentBoxProps extends FieldBinding {
  ref: Ref<TextInput>;
  isBusy: boolean;
  onSend: () => void;
}

export function CommentBox({ error, isBusy, onSend, ...input }: CommentBoxProps): ReactElement {
  return (
    <>
      <FieldMessage error={error} />
      <View className="flex-row items-end gap-2">
        <TextInput
          {...input}
          aria-label="Add a comment"
          placeholder="Add a comment"
          placeholderTextColor={colors.muted}
          readOnly={isBusy}
          multiline
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] bg-page px-4 py-[11px] font-regular text-[16px] leading-[22px] web:[field-sizing:content]"
          style={{ color: colors.heading }}
        />
        <IconButton
          icon="arrow-up"
          label="Send comment"
          surface="black"
          disabled={isBusy || input.value.trim() === ''}
          onPress={onSend}
        />
      </View>
    </>
  );
}
