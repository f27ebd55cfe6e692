import type { Referral } from '@vouch/contract/api/referrals';
import { channelOf } from '@vouch/contract/rules/channels';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/Button';
import { Strip } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { toast } from '@/stores/toast';

async function openContact(scheme: 'tel' | 'sms' | 'mailto', contact: string): Promise<void> {
  // An address may hold ? or &, which would otherwise add headers to the message.
  const address = scheme === 'mailto' ? contact.split('@').map(encodeURIComponent).join('@') : contact;
  await Linking.openURL(`${scheme}:${address}`).catch(() =>
    toast('No app here can do that. Copy the contact instead.'),
  );
}

function RevealedContact({ contact, label }: { contact: string; label: string }): ReactElement {
  const look = { capsule: true, variant: 'outline', className: 'flex-1' } as const;
  return (
    <View className="gap-2 rounded-strip border border-line p-2.5">
      <Text selectable variant="heading">
        {label}
      </Text>
      <View className="flex-row gap-2">
        {channelOf(contact) === 'email' ? (
          <Button {...look} icon="mail-outline" label="Email" onPress={() => openContact('mailto', contact)} />
        ) : (
          <>
            <Button {...look} icon="call-outline" label="Call" onPress={() => openContact('tel', contact)} />
            <Button {...look} icon="chatbubble-outline" label="Text" onPress={() => openContact('sms', contact)} />
          </>
        )}
      </View>
    </View>
  );
}

/** The contact as the Ask's owner has it: masked until they accept. */
export function ContactStrip({ referral }: { referral: Referral }): ReactElement | null {
  const { refereeContact, contactLabel, maskedContact, status, actions } = referral;
  if (refereeContact) return <RevealedContact contact={refereeContact} label={contactLabel} />;
  if (!actions.includes('choose')) return null;
  const waiting =
    status === 'accepted' ? 'Their contact shows here when they give one.' : 'They have not given a contact yet.';
  return (
    <Strip>
      <Icon name={maskedContact ? 'lock-closed-outline' : 'hourglass-outline'} color="muted" />
      <View className="flex-1">
        {!!maskedContact && (
          <Text aria-hidden weight="semibold">
            {maskedContact}
          </Text>
        )}
        <Text variant="meta">{maskedContact ? 'Accept to see the contact. No coins move.' : waiting}</Text>
      </View>
    </Strip>
  );
}
