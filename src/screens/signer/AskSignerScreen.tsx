import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { ShowMessage } from '../../components/SignerCodes/ShowMessage';
import { TakeMessage } from '../../components/SignerCodes/TakeMessage';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { showToast } from '../../components/Toast/Toast';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { askSigner, selectQuestion, takeAnswer } from '../../store/signer/askSigner';
import { goBack } from '../../utils/goBack';

/** On the watching phone: show the request, and then scan the answer. */
export function AskSignerScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const active = useActiveWallet();
  const { walletId = active.id } = useLocalSearchParams<{ walletId?: string }>();
  const question = useAppSelector((state) => selectQuestion(state, walletId));
  const [isScanning, setIsScanning] = useState(false);

  async function take(answer: string) {
    const outcome = await dispatch(takeAnswer(walletId, answer));
    if (outcome === 'updated') {
      showToast(t('signer.updated'));
      return goBack();
    }
    showToast(t(`review.${outcome}`), outcome === 'sent' ? undefined : 'warning');
    router.dismissTo(ROUTES.home);
    router.push(ROUTES.history);
  }

  if (isScanning) {
    return (
      <Screen title={t('signer.step', { number: 2 })} onLeave={() => setIsScanning(false)}>
        <TakeMessage hint={t('signer.scanAnswerHint')} onMessage={take} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('signer.step', { number: 1 })}
      footer={
        question !== '' && (
          <Button icon="scan" label={t('signer.scanAnswer')} onPress={() => setIsScanning(true)} />
        )
      }
    >
      {question === '' ? (
        <EmptyState icon="check" title={t('signer.nothingTitle')} message={t('signer.nothing')} />
      ) : (
        <Request key={question} walletId={walletId} />
      )}
    </Screen>
  );
}

function Request({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, problem } = useAction();
  const [message, setMessage] = useState<string>();
  const ask = () => void run(() => dispatch(askSigner(walletId)).then(setMessage));
  const askOnce = useEffectEvent(ask);
  useEffect(() => askOnce(), []);

  if (message) return <ShowMessage message={message} hint={t('signer.showRequestHint')} />;
  if (!problem) return <Skeleton height={320} />;
  return (
    <>
      <ProblemNotice problem={problem} />
      <Button variant="secondary" label={t('common.retry')} onPress={ask} />
    </>
  );
}
