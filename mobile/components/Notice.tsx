import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWait } from '@/hooks/useWait';
import type { ApiError } from '@/lib/api/errors';
import { formatCountdown } from '@/lib/dates';
import { type Tone, TONES } from './Badge';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  role?: 'alert';
  /** Goes under the text: usually a button. */
  children?: ReactNode;
}

export function Notice({
  text,
  title,
  tone = 'info',
  icon = 'information-circle-outline',
  role,
  children,
}: NoticeProps): ReactElement {
  const { surface, color } = TONES[tone];
  return (
    <View className={`gap-2 rounded-control p-3 ${surface}`}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={color} />
        <View role={role} accessible className="flex-1 gap-0.5">
          {!!title && (
            <Text weight="semibold" color={color}>
              {title}
            </Text>
          )}
          <Text variant="small" color={color}>
            {text}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

interface ProblemProps {
  error: ApiError | null | undefined;
  onRetry?: () => unknown;
}

/** A call's error: a refusal as it is, a lost answer with Retry, and a 429 with its wait counting down. */
export function Problem({ error, onRetry }: ProblemProps): ReactElement | null {
  const waitSeconds = useWait(error);
  if (!error || (error.retryAfterSeconds && waitSeconds === 0)) return null;
  // The countdown takes the place of the server's own "Try again in 15 minutes", which would go stale.
  const text = waitSeconds > 0 ? error.message.replace(/ Try again in [^.]+\.$/, '') : error.message;
  return (
    <Notice role="alert" tone={error.isRefusal ? 'danger' : 'coin'} icon="alert-circle-outline" text={text}>
      {waitSeconds > 0 && (
        <Text role="timer" weight="semibold" color="danger-deep" className="pl-7">
          Try again in {formatCountdown(waitSeconds)}
        </Text>
      )}
      {!error.isRefusal && onRetry && (
        <Button capsule variant="outline" icon="refresh" label="Retry" onPress={onRetry} />
      )}
    </Notice>
  );
}
