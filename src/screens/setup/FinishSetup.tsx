import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useDefaultWalletName } from './useDefaultWalletName';
import type { WalletDraft } from '../../store/restore/draftWallet';
import { saveDraft } from '../../store/restore/saveDraft';
import { selectHasPin } from '../../store/security/securitySelectors';
import { Button } from '../../components/Button/Button';
import { ChoosePin } from './ChoosePin';
import { GradientScreen } from './GradientScreen';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';

interface FinishSetupProps {
  draft: WalletDraft;
  /** Blank for the default. */
  name: string;
  onBack: () => void;
}

/** The end of Create and Restore: the first PIN, storing the wallet, and the way to Home. */
export function FinishSetup(props: FinishSetupProps) {
  const hasPin = useAppSelector(selectHasPin);
  // The PIN exists before its screen has finished offering biometrics.
  const [choosingPin, setChoosingPin] = useState(!hasPin);
  return choosingPin ? (
    <ChoosePin onDone={() => setChoosingPin(false)} onBack={props.onBack} />
  ) : (
    <SaveWallet {...props} />
  );
}

function SaveWallet({ draft, name, onBack }: FinishSetupProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const defaultName = useDefaultWalletName();
  const [saved, setSaved] = useState(false);
  const { run, problem } = useAction();
  const save = () =>
    run(async () => {
      await dispatch(saveDraft(draft, name.trim() || defaultName));
      setSaved(true);
    });
  const saveOnce = useEffectEvent(save);
  useEffect(() => void saveOnce(), []);

  const goHome = () => router.dismissTo(ROUTES.home);
  useBackButton(() => {
    if (saved) goHome();
    else if (problem) onBack();
  });

  if (problem) {
    return (
      <Screen onLeave={onBack} footer={<Button label={t('common.retry')} onPress={save} />}>
        <ProblemNotice problem={problem} />
      </Screen>
    );
  }
  if (!saved) {
    return (
      <GradientScreen art="shield" title={t('setup.saving')}>
        <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.onFill} />
      </GradientScreen>
    );
  }
  const kind = draft.startCheck === 'created' ? 'created' : 'restored';
  return (
    <GradientScreen
      art="shield"
      title={t(`setup.${kind}Title`)}
      message={t(`setup.${kind}Message`)}
    >
      <Button variant="dark" icon="check" label={t('setup.open')} onPress={goHome} />
    </GradientScreen>
  );
}
