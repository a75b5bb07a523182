import { useState } from 'react';

import { useAppDispatch, useServices } from '../../hooks/store';
import { choosePin } from '../../store/security/securitySettings';
import { NewPin } from '../../components/NewPin/NewPin';
import { Screen } from '../../components/Screen/Screen';
import { SecretScreen } from '../../components/SecretScreen/SecretScreen';
import { BiometricsOffer } from './BiometricsOffer';

interface ChoosePinProps {
  /** The PIN is stored and the keys are open, so a wallet can be added. */
  onDone: () => void;
  onBack?: () => void;
}

/** The first PIN, and then the offer of biometrics on a phone that has them. */
export function ChoosePin({ onDone, onBack }: ChoosePinProps) {
  const dispatch = useAppDispatch();
  const { biometrics } = useServices();
  const [offering, setOffering] = useState(false);

  async function keep(pin: string) {
    const available = await biometrics.isAvailable();
    await dispatch(choosePin(pin));
    if (available) setOffering(true);
    else onDone();
  }

  if (offering) return <BiometricsOffer onDone={onDone} />;
  return (
    <Screen onLeave={onBack}>
      <SecretScreen>
        <NewPin onChosen={keep} />
      </SecretScreen>
    </Screen>
  );
}
