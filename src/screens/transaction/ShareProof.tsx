import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import type { HistoryRow } from '../../monero/ledger/rows';
import type { PaymentProof } from '../../monero/proofText';
import { provePayment } from '../../store/proofs/proofs';
import { AddressText } from '../../components/AddressText/AddressText';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Column } from '../../components/Layout/Layout';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Row } from '../../components/Row/Row';
import { ShareButtons } from '../../components/ShareButtons/ShareButtons';
import { Sheet } from '../../components/Sheet/Sheet';

/** Nothing for a payment whose recipients this phone does not know, or that paid nobody else. */
export function ShareProof({ walletId, row }: { walletId: string; row: HistoryRow }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [proofs, setProofs] = useState<PaymentProof[] | null>(null);
  const { run, problem } = useAction();
  const addresses = [...new Set(row.recipients.flatMap((it) => (it.isOwn ? [] : it.address)))];
  if (addresses.length === 0) return null;

  return (
    <>
      <Row
        chevron
        icon="shield"
        title={t('proofs.share')}
        caption={t('proofs.shareHint')}
        onPress={() =>
          run(() => dispatch(provePayment(walletId, row.txid, addresses)).then(setProofs))
        }
      />
      {problem && <ProblemNotice problem={problem} />}
      <Sheet open={proofs !== null} title={t('proofs.share')} onClose={() => setProofs(null)}>
        <Notice message={t('proofs.reveals')} />
        {proofs?.map(({ txid, address, signature }) => (
          <Column key={address} $gap="sm">
            <DetailList>
              <Detail label={t('review.to')}>
                <AddressText value={address} />
              </Detail>
            </DetailList>
            <ShareButtons
              text={[
                `${t('transaction.id')}: ${txid}`,
                `${t('proofs.address')}: ${address}`,
                `${t('proofs.proof')}: ${signature}`,
              ].join('\n')}
            />
          </Column>
        ))}
      </Sheet>
    </>
  );
}
