export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** A list does not make room for the keyboard, so scrolling it puts the keyboard away. */
export const LIST_DISMISSES_KEYBOARD = 'on-drag';
