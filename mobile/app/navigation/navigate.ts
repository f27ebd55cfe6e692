import { createNavigationContainerRef, type RouteProp, StackActions } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AllParams, StackParams, TabName } from './routes';

/** What a screen's component is given. */
export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
  navigation: NativeStackNavigationProp<StackParams>;
}

type Destination = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? [name: Name, params?: StackParams[Name]]
    : [name: Name, params: StackParams[Name]];
}[keyof StackParams];

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Opens a screen over the current one, from anywhere: a card, a sheet or a toast. */
export function openScreen(...[name, params]: Destination): void {
  const current = navigationRef.getCurrentRoute();
  // A double tap opens one screen, not two.
  if (current?.name === name && JSON.stringify(current.params) === JSON.stringify(params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}

/** Puts a screen in the current one's place, as after a form is sent. */
export function replaceScreen(...[name, params]: Destination): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

/** Closes every screen over the tabs, and shows one of them. */
export function openTab(screen: TabName): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}

export function goBack(): void {
  navigationRef.goBack();
}
