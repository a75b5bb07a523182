import { useTranslation } from 'react-i18next';
import { AddressText } from '../../components/AddressText/AddressText';
import { Detail } from '../../components/DetailList/DetailList';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/store';
import { useCounterparty } from '../../hooks/useCounterparty';
import { useFormat } from '../../hooks/useFormat';
import type { Recipient } from '../../monero/ledger/Payment';
import type { PreparedPayment } from '../../store/payments/paymentsSlice';
import { selectWallet } from '../../store/wallets/walletSelectors';

interface RecipientDetailProps {
  prepared: PreparedPayment;
  recipient: Recipient;
}

export function RecipientDetail({
  prepared: { intent, attempt },
  recipient,
}: RecipientDetailProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const walletName = useAppSelector((state) => selectWallet(state, intent.walletId)?.name);
  const other = useCounterparty()({
    recipients: [recipient],
    otherWalletId: intent.targetWalletId,
  });
  const name = recipient.isOwn ? walletName : other;
  return (
    <Detail label={t('review.to')} value={name === recipient.alias ? undefined : name}>
      <AddressText value={recipient.address} />
      {attempt.recipients.length > 1 && (
        <Text variant="captionBold" align="right">
          {format.xmr(recipient.amount)}
        </Text>
      )}
    </Detail>
  );
}
