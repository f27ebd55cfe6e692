import type { ReactElement } from 'react';
import { Text } from 'react-native';

/** Thin and widely spaced: black in Home's header, and `large` in white on the black page. */
export function Wordmark({ large }: { large?: boolean }): ReactElement {
  return (
    <Text
      role="heading"
      aria-label="Vouch"
      allowFontScaling={false}
      className={`font-wordmark ${large ? 'pl-[14px] text-[46px] leading-[64px] tracking-[14px] text-white' : 'text-[24px] leading-[34px] tracking-[6px] text-ink'}`}
    >
      VOUCH
    </Text>
  );
}
