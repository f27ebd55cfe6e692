import { type ComponentType, createContext, createElement, type ReactElement, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** On phones a sheet swaps in its own input, which lifts the sheet above the keyboard. */
export const InputContext = createContext<ComponentType<TextInputProps>>(TextInput);

/** A bare text input that also works inside a sheet. */
export function Input(props: TextInputProps): ReactElement {
  return createElement(useContext(InputContext), props);
}
