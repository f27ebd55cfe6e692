// A browser makes room for its keyboard itself, which keeps the keyboard library and Reanimated out of the web build.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

/** Any other mode would take the focus from a search box whenever its results move. */
export const LIST_DISMISSES_KEYBOARD = 'none';
