import type { DeletionPreview } from '@vouch/contract/api/privacy';
import { type Fate, FATES, headingOf } from '@vouch/contract/rules/privacy';
import type { ReactElement } from 'react';
import { Group, Row } from '@/components/Group';
import type { IconName } from '@/components/Icon';
import { formatDate } from '@/lib/dates';

const ICONS: Record<Fate, IconName> = {
  ends: 'close-circle-outline',
  erased: 'trash-outline',
  kept: 'archive-outline',
};

export function PreviewLines({ preview: { lines, purgeAt } }: { preview: DeletionPreview }): ReactElement[] {
  return FATES.map((fate) => (
    <Group key={fate} title={headingOf(fate, formatDate(purgeAt))}>
      {lines
        .filter((line) => line.fate === fate)
        .map(({ title, detail }, index) => (
          <Row key={index} icon={ICONS[fate]} label={title} detail={detail} />
        ))}
    </Group>
  ));
}
