// A browser makes room for its keyboard itself, which keeps the keyboard library and Reanimated out of the web build.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
