import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { signMessage, verifyMessage } from '../../store/proofs/proofs';
import { AddressText } from '../../components/AddressText/AddressText';
import { Button } from '../../components/Button/Button';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { ShareButtons } from '../../components/ShareButtons/ShareButtons';
import { ProofField } from './ProofField';
import { useProofForm } from './useProofForm';

const FAULTS = { address: /^(address|signerNotOwn)/, message: /^messageMissing/ };

export function SignMessage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wallet = useActiveWallet();
  const form = useProofForm(
    { address: wallet.address as string, message: '' },
    FAULTS,
    ({ address, message }) => dispatch(signMessage(wallet.id, address, message)),
  );
  return (
    <>
      <ProofField
        figures
        label={t('proofs.address')}
        hint={t('proofs.signHint')}
        {...form.field('address')}
      />
      <ProofField label={t('proofs.message')} {...form.field('message')} />
      {form.problem && <ProblemNotice problem={form.problem} />}
      {form.result ? (
        <>
          <DetailList>
            <Detail label={t('proofs.signature')}>
              <AddressText value={form.result} />
            </Detail>
          </DetailList>
          <ShareButtons text={form.result} />
        </>
      ) : (
        <Button label={t('proofs.sign')} busy={form.busy} onPress={form.submit} />
      )}
    </>
  );
}

export function VerifyMessage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useProofForm(
    { address: '', message: '', signature: '' },
    { ...FAULTS, signature: /^signatureIncomplete/ },
    ({ address, message, signature }) => dispatch(verifyMessage(address, message, signature)),
  );
  return (
    <>
      <ProofField figures label={t('proofs.address')} {...form.field('address')} />
      <ProofField label={t('proofs.message')} {...form.field('message')} />
      <ProofField figures label={t('proofs.signature')} {...form.field('signature')} />
      {form.problem && <ProblemNotice problem={form.problem} />}
      {form.result ? (
        <Notice
          tone={form.result === 'spendKey' ? 'success' : 'warning'}
          message={t(`proofs.signedWith.${form.result}`)}
        />
      ) : (
        <Button label={t('proofs.verify')} busy={form.busy} onPress={form.submit} />
      )}
    </>
  );
}
