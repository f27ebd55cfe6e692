import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Gradient, gradients, sizes, textScales } from '@/constants/tokens';
import { useIsInTabs } from '@/hooks/useBottomSpace';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TITLE = { numberOfLines: 1, maxFontSizeMultiplier: textScales.limited };

export interface HeaderProps {
  title: string;
  /** One IconButton or capsule Button, on the right. */
  action?: ReactNode;
  /** A circled cross in place of the chevron, for a screen that rises from the bottom. */
  closes?: boolean;
}

function TitleRow({ title, action, closes }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const isTab = useIsInTabs();
  // Both sides are as wide as the action, which keeps the title in the middle.
  const [actionWidth, setActionWidth] = useState(0);
  const side = { minWidth: Math.max(sizes.target, actionWidth) };
  if (isTab) {
    return (
      <View className="min-h-[60px] flex-row items-center pl-3 pr-1">
        <Text role="heading" variant="title" {...TITLE} className="flex-1">
          {title}
        </Text>
        {action}
      </View>
    );
  }
  return (
    <View className="min-h-[52px] flex-row items-center px-1">
      <View className="items-start" style={side}>
        {navigation.canGoBack() && (
          <IconButton
            icon={closes ? 'close' : 'chevron-back'}
            label={closes ? 'Close' : 'Back'}
            surface={closes ? 'grey' : 'bare'}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <Text role="heading" variant="heading" weight="bold" {...TITLE} className="flex-1 px-1 text-center">
        {title}
      </Text>
      <View className="items-end" style={side}>
        <View className="flex-row" onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}>
          {action}
        </View>
      </View>
    </View>
  );
}

/** Chevron, centred title and one action. On a tab, a large title on the left. */
export function Header(props: HeaderProps): ReactElement {
  return (
    <View className="border-b border-line bg-white" style={{ paddingTop: useSafeAreaInsets().top }}>
      <TitleRow {...props} />
    </View>
  );
}

/** The pastel header over shop and wallet, with whatever goes under its title. */
export function GradientHeader({
  tint,
  children,
  ...title
}: HeaderProps & { tint: Gradient; children?: ReactNode }): ReactElement {
  return (
    <LinearGradient colors={gradients[tint]} style={{ paddingTop: useSafeAreaInsets().top }}>
      <TitleRow {...title} />
      {!!children && <View className="gap-3 px-3 pb-3">{children}</View>}
    </LinearGradient>
  );
}
