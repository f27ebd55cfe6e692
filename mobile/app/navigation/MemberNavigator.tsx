import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/frame/TabBar';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { AnyScreen } from './AnyScreen';
import { paths, TAB_NAMES } from './routes';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** They stay cards, not native modals, which on iOS would cover the sheets, toasts and banners. */
const RISING_SCREENS = ['Compose', 'RecordClip'];

const STACK_NAMES = Object.keys(paths).filter((name) => !TAB_NAMES.some((tab) => tab === name));

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={AnyScreen} />
      ))}
    </Tab.Navigator>
  );
}

export function MemberNavigator(): ReactElement {
  const isStill = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isStill ? 'fade' : RISING_SCREENS.includes(route.name) ? 'slide_from_bottom' : 'default',
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {STACK_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={AnyScreen} />
      ))}
    </Stack.Navigator>
  );
}
