import type { DeletionPreview } from '@vouch/contract/api/privacy';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Group, Row } from '@/components/Group';
import { colors } from '@/constants/tokens';
import { useMoney } from '@/hooks/useConfig';
import { useMe } from '@/stores/session';
import { useDownloadMyData } from './useDownloadMyData';

/** What is worth doing before leaving. None of it is required. */
export function FirstSteps({ preview }: { preview: DeletionPreview }): ReactElement {
  const { canCashOut, availableCoins, coinsNotice } = preview;
  const download = useDownloadMyData();
  const money = useMoney();
  const canChangeBank = useMe().status === 'active' && coinsNotice !== null;
  return (
    <Group title="Before you go">
      <Row
        icon="download-outline"
        label="Download my data"
        detail="A ZIP file with your records, photos and clips."
        right={download.isBusy && <ActivityIndicator aria-label="Downloading" color={colors.muted} />}
        onPress={() => download.run()}
      />
      {canCashOut && (
        <Row
          icon="cash-outline"
          label="Cash out first"
          detail={`${money.withWorth(availableCoins)} available`}
          onPress={() => openScreen('CashOut')}
        />
      )}
      {canChangeBank && (
        <Row
          icon="business-outline"
          label="Bank account"
          detail="Where your remaining coins are paid."
          onPress={() => openScreen('LinkBank')}
        />
      )}
    </Group>
  );
}
