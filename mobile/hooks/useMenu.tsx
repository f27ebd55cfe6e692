import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { colors, fonts, radii, sizes, textSizes } from '@/constants/tokens';

interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
}

/** Opens the action sheet. Put a destructive item last. Items that are false are left out. */
export function useMenu(): (items: (MenuItem | false | null | undefined)[], title?: string) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { bottom } = useSafeAreaInsets();

  return (given, title) => {
    const cancel: MenuItem = { label: 'Cancel', icon: 'close-outline', onPress: () => undefined };
    const items = [...given.filter((item) => !!item), cancel];
    showActionSheetWithOptions(
      {
        title,
        options: items.map(({ label }) => label),
        icons: items.map(({ label, icon, isDestructive }) => (
          <Icon key={label} name={icon} size={22} color={isDestructive ? 'danger' : 'heading'} />
        )),
        cancelButtonIndex: items.length - 1,
        destructiveButtonIndex: items.flatMap(({ isDestructive }, index) => (isDestructive ? [index] : [])),
        destructiveColor: colors.danger,
        useModal: true,
        textStyle: { fontFamily: fonts.regular, fontSize: textSizes.heading[0], color: colors.heading },
        titleTextStyle: { fontFamily: fonts.semibold, color: colors.muted },
        containerStyle: {
          width: '100%',
          maxWidth: sizes.column,
          alignSelf: 'center',
          paddingTop: 8,
          paddingBottom: bottom,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
        },
      },
      (index) => void items[index ?? -1]?.onPress(),
    );
  };
}
