import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useFormat } from '../../hooks/useFormat';
import { timeLockOf } from '../../monero/ledger/coins';
import { selectHead } from '../../store/ledger/ledgerSelectors';
import { checkProof, type ProvenPayment } from '../../store/proofs/proofs';
import { AddressText } from '../../components/AddressText/AddressText';
import { Button } from '../../components/Button/Button';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Text } from '../../components/Text/Text';
import { ProofField } from './ProofField';
import { useProofForm } from './useProofForm';

export function CheckProof() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useProofForm(
    { proof: '', message: '' },
    { proof: /^(proofIncomplete|address)/ },
    ({ proof, message }) => dispatch(checkProof(proof, message)),
  );
  if (form.result)
    return <Proven {...form.result} onDone={() => form.field('proof').onChangeText('')} />;
  return (
    <>
      <ProofField
        figures
        label={t('proofs.proof')}
        hint={t('proofs.proofHint')}
        {...form.field('proof')}
      />
      <ProofField
        label={t('proofs.message')}
        hint={t('proofs.messageHint')}
        {...form.field('message')}
      />
      <Text variant="caption" color="muted">
        {t('proofs.tellsNode')}
      </Text>
      {form.problem && <ProblemNotice problem={form.problem} />}
      <Button label={t('proofs.check')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function Proven({
  txid,
  address,
  received,
  confirmations,
  unlockTime,
  onDone,
}: ProvenPayment & { onDone: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const walletId = useActiveWallet().id;
  const head = useAppSelector((state) => selectHead(state, walletId));
  const lockedUntil = timeLockOf({ height: null, timestamp: 0, unlockTime }, head);
  return (
    <>
      <Notice
        tone={confirmations > 0 && lockedUntil === undefined ? 'success' : 'warning'}
        title={t('proofs.paid', { amount: format.xmr(received) })}
        message={t(confirmations > 0 ? 'proofs.compare' : 'proofs.unmined')}
      >
        {lockedUntil !== undefined && (
          <Text variant="captionBold">
            {lockedUntil === null
              ? t('history.lockedForEver')
              : t('history.lockedUntil', { date: format.moment(lockedUntil) })}
          </Text>
        )}
      </Notice>
      <DetailList>
        <Detail label={t('review.to')}>
          <AddressText value={address} />
        </Detail>
        <Detail label={t('transaction.id')}>
          <AddressText value={txid} />
        </Detail>
        <Detail label={t('transaction.confirmations')} value={format.integer(confirmations)} />
      </DetailList>
      <Button variant="secondary" label={t('common.done')} onPress={onDone} />
    </>
  );
}
