import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { readTransactionKey } from '../../store/payments/readTransactionKey';
import { requestApproval } from '../../store/security/approval';
import { AddressText } from '../../components/AddressText/AddressText';
import { CopyButton } from '../../components/CopyButton/CopyButton';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Row } from '../../components/Row/Row';
import { Text } from '../../components/Text/Text';

interface TransactionKeyProps {
  walletId: string;
  txid: string;
}

/** Forgets the key whenever the app drops its own. */
export function TransactionKey(props: TransactionKeyProps) {
  const session = useAppSelector((state) => state.security.session);
  return <KeyForSession key={`${session}/${props.txid}`} {...props} />;
}

function KeyForSession({ walletId, txid }: TransactionKeyProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [key, setKey] = useState<string | null>();
  const { run, problem } = useAction();

  async function reveal() {
    if (await dispatch(requestApproval('reveal')))
      setKey(await dispatch(readTransactionKey(walletId, txid)));
  }

  if (key === undefined) {
    return (
      <>
        <Row
          chevron
          icon="key"
          title={t('transaction.key')}
          caption={t('transaction.keyHint')}
          onPress={() => run(reveal)}
        />
        {problem && <ProblemNotice problem={problem} />}
      </>
    );
  }
  return (
    <DetailList>
      <Detail label={t('transaction.key')} action={key && <CopyButton secret text={key} />}>
        {key ? (
          <AddressText value={key} />
        ) : (
          <Text variant="caption">{t('transaction.noKey')}</Text>
        )}
      </Detail>
    </DetailList>
  );
}
