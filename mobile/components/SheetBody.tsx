import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscard } from '@/stores/dialog';
import { dismissToast } from '@/stores/toast';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Asks before closing. */
  hasUnsaved?: boolean;
  /** Mounted only while open. On phones it is drawn outside the screen, so pass it the route's params as props. */
  children: ReactNode;
}

export async function requestClose({ hasUnsaved, onClose }: SheetProps): Promise<void> {
  if (!hasUnsaved || (await confirmDiscard())) onClose();
}

export function SheetBody(props: SheetProps): ReactElement {
  // An earlier toast would cover what the sheet asks the person to confirm.
  useEffect(dismissToast, []);
  return (
    <View className="gap-3 px-4" style={{ paddingBottom: useSafeAreaInsets().bottom + 16 }}>
      <View className="-mr-2 flex-row items-center">
        <Text role="heading" variant="title" className="flex-1">
          {props.title}
        </Text>
        <IconButton icon="close" label="Close" onPress={() => requestClose(props)} />
      </View>
      {props.children}
    </View>
  );
}
