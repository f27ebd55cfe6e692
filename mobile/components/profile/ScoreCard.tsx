import type { Score } from '@vouch/contract/api/accounts';
import { describeScore } from '@vouch/contract/rules/people';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';

const SIZE = 56;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 3, strokeWidth: 6, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

export function ScoreCard({ score }: { score: Score }): ReactElement {
  const { conversionScore } = score;
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-white p-3">
      <View accessible role="img" aria-label={`${conversionScore} out of 100`} className="items-center justify-center">
        <View className="-rotate-90">
          <Svg width={SIZE} height={SIZE}>
            <Circle {...RING} stroke={colors.line} />
            {conversionScore > 0 && (
              <Circle
                {...RING}
                stroke={colors.ink}
                strokeLinecap="round"
                strokeDasharray={[(RING_LENGTH * conversionScore) / 100, RING_LENGTH]}
              />
            )}
          </Svg>
        </View>
        <Text variant="heading" weight="display" maxFontSizeMultiplier={1.2} className="absolute">
          {conversionScore}
        </Text>
      </View>
      <View className="flex-1">
        <Text weight="semibold">Conversion score</Text>
        <Text variant="small">{describeScore(score)}</Text>
      </View>
    </View>
  );
}
