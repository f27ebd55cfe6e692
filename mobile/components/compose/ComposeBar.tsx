import { formatCoins } from '@vouch/contract/rules/coins';
import { MAX_POST_IMAGES } from '@vouch/contract/rules/posts';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button, MoneyButton } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Problem } from '@/components/Notice';
import { Text } from '@/components/Text';
import { pickMedia } from '@/lib/media/pick-media';
import { usePublishing } from '@/lib/posts/publish-draft';
import { useIsOnline } from '@/stores/connection';
import { CharacterRing } from './CharacterRing';
import { ProgressBar } from './ProgressBar';
import { recordClip } from './recording';
import type { Composer } from './useComposer';

function MediaTools({ typed, attach, write }: Composer): ReactElement {
  const room = MAX_POST_IMAGES - typed.photos.length;
  return (
    <View className="flex-row rounded-full bg-page px-1.5">
      {typed.kind === 'clip' ? (
        <>
          <IconButton
            icon="film-outline"
            label="Choose a video"
            disabled={write.isBusy}
            onPress={() => pickMedia('clip').then(attach)}
          />
          {Platform.OS !== 'web' && (
            <IconButton
              icon="videocam-outline"
              label="Record a clip"
              disabled={write.isBusy}
              onPress={() => recordClip(attach)}
            />
          )}
        </>
      ) : (
        <IconButton
          icon="images-outline"
          label="Add photos"
          disabled={write.isBusy || room === 0}
          onPress={() => pickMedia('image', room).then(attach)}
        />
      )}
    </View>
  );
}

/** The foot of Compose, which rides above the keyboard: the tools, the ring and Publish. */
export function ComposeBar({ composer }: { composer: Composer }): ReactElement {
  const { id, typed, attachments, ask, write, submit } = composer;
  const isOnline = useIsOnline();
  const sent = usePublishing((publishing) => publishing[id]);
  const holdsCoins = typed.kind === 'ask' && ask.hasReward;
  const Publish = holdsCoins ? MoneyButton : Button;
  return (
    <>
      <Problem error={write.error} onRetry={() => submit('publish')} />
      {!isOnline && (
        <Text variant="meta">
          {holdsCoins
            ? 'Coins cannot be held offline. Save a draft, and publish it with one tap later.'
            : 'It will be published when you are back online.'}
        </Text>
      )}
      {sent !== undefined && attachments.length > 0 && <ProgressBar fraction={sent} />}
      <View className="flex-row items-center gap-3">
        {typed.kind !== 'ask' && <MediaTools {...composer} />}
        <View className="flex-1">
          {holdsCoins && !!ask.rewardCoins && (
            <Badge tone="coin" icon="lock-closed-outline" label={`Holds ${formatCoins(ask.rewardCoins)}`} />
          )}
        </View>
        <CharacterRing text={typed.text} />
        <Publish capsule label="Publish" className="min-w-28" isBusy={write.isBusy} onPress={() => submit('publish')} />
      </View>
    </>
  );
}
