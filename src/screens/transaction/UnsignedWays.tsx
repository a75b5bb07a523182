import { useTranslation } from 'react-i18next';
import { CardGroup } from '../../components/Card/Card';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Row } from '../../components/Row/Row';
import { openSignerExchange } from '../../components/SignerNotice/SignerNotice';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectPayment } from '../../store/ledger/ledgerSelectors';
import { dropUnsigned } from '../../store/signer/askSigner';

/** What the user can do about a payment that awaits its signature. */
export function UnsignedWays({ id, walletId }: { id: string; walletId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, busy, problem } = useAction();
  const wasSigned = useAppSelector((state) =>
    selectPayment(state, id)?.payment.attempts.some(({ unsigned }) => unsigned === undefined),
  );
  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      <CardGroup>
        <Row
          icon="key"
          title={t('signer.signThere')}
          onPress={() => openSignerExchange(walletId)}
        />
        <Row
          icon="trash"
          iconColor="danger"
          title={t(wasSigned ? 'signer.dropRequest' : 'signer.drop')}
          caption={t(wasSigned ? 'signer.dropRequestHint' : 'signer.dropHint')}
          disabled={busy}
          onPress={() => run(() => dispatch(dropUnsigned(id)))}
        />
      </CardGroup>
    </>
  );
}
