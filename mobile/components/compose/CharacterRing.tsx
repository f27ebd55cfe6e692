import { MAX_POST_CHARACTERS } from '@vouch/contract/rules/posts';
import { countCharacters } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';

const RING = { cx: 12, cy: 12, r: 10, strokeWidth: 3, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;
const COUNT_SHOWN_UNDER = 200;

/** Fills as the text grows, and counts down near the limit. */
export function CharacterRing({ text }: { text: string }): ReactElement {
  const used = countCharacters(text.trim());
  const left = MAX_POST_CHARACTERS - used;
  const color = left < 0 ? 'danger' : 'ink';
  return (
    <View
      accessible
      role="img"
      aria-label={`${used} of ${MAX_POST_CHARACTERS} characters`}
      className="flex-row items-center gap-1"
    >
      {left < COUNT_SHOWN_UNDER && (
        <Text variant="meta" weight="semibold" color={color}>
          {left}
        </Text>
      )}
      <Svg width={24} height={24}>
        <Circle {...RING} stroke={colors.line} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeDasharray={[(LENGTH * used) / MAX_POST_CHARACTERS, LENGTH]}
          transform="rotate(-90 12 12)"
        />
      </Svg>
    </View>
  );
}
