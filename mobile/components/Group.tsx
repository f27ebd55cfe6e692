import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chevron } from './Chevron';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title?: string;
  /** Small print underneath. */
  note?: string;
  children: ReactNode;
}

/** A small heading over anything. */
export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      {!!title && (
        <Text role="heading" variant="small" weight="semibold" className="px-1">
          {title}
        </Text>
      )}
      {children}
      {!!note && (
        <Text variant="meta" className="px-1">
          {note}
        </Text>
      )}
    </View>
  );
}

/** A white block of divided rows. */
export function Group({ children, ...section }: SectionProps): ReactElement {
  return (
    <Section {...section}>
      <View className="overflow-hidden rounded-card bg-white">
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </View>
    </Section>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  left?: ReactNode;
  right?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?: () => unknown;
  isDestructive?: boolean;
  disabled?: boolean;
}

export const ROW_LAYOUT = 'min-h-[52px] flex-row items-center gap-3 px-3 py-2.5';

export function RowContent({ label, detail, value, icon, left, right, isDestructive }: RowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'heading';
  return (
    <>
      {icon ? <Icon name={icon} color={color} /> : left}
      <View className="flex-1">
        <Text color={color}>{label}</Text>
        {!!detail && <Text variant="small">{detail}</Text>}
      </View>
      {!!value && (
        <Text weight="semibold" className="max-w-[60%] text-right">
          {value}
        </Text>
      )}
      {right}
    </>
  );
}

export function Row({ onPress, disabled, ...content }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_LAYOUT}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      disabled={disabled}
      onPress={() => void onPress()}
      className={`${ROW_LAYOUT} ${disabled ? 'opacity-40' : ''}`}
    >
      <RowContent {...content} />
      <Chevron />
    </Touchable>
  );
}

/** A compact label and value, for the inside of a card or sheet. A long value takes a line of its own. */
export function Fact({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text color={isTotal ? 'heading' : 'muted'} weight={isTotal ? 'bold' : 'regular'} className="max-w-full">
        {label}
      </Text>
      <Text selectable weight={isTotal ? 'bold' : 'semibold'} className="max-w-full grow text-right">
        {value}
      </Text>
    </View>
  );
}
