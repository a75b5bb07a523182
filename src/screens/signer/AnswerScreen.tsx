import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ShowMessage } from '../../components/SignerCodes/ShowMessage';
import { TakeMessage } from '../../components/SignerCodes/TakeMessage';
import { useAppDispatch } from '../../hooks/store';
import { type ReadRequest, readRequest } from '../../store/signer/answerRequest';
import { goBack } from '../../utils/goBack';
import { RequestReview } from './RequestReview';

/** On the signer: scan a request, review it, and show the answer. */
export function AnswerScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [read, setRead] = useState<ReadRequest>();
  const [answer, setAnswer] = useState<string>();

  if (answer) {
    return (
      <Screen
        title={t('signer.answer')}
        leave="close"
        footer={<Button label={t('common.done')} onPress={goBack} />}
      >
        <ShowMessage message={answer} hint={t('signer.showAnswerHint')} />
      </Screen>
    );
  }
  if (read) return <RequestReview read={read} onAnswer={setAnswer} />;
  return (
    <Screen title={t('signer.scanRequest')} leave="close">
      <TakeMessage
        hint={t('signer.scanRequestHint')}
        onMessage={(message) => dispatch(readRequest(message)).then(setRead)}
      />
    </Screen>
  );
}
