import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { requestPinChoice } from '../../store/security/approval';
import { selectSecurity } from '../../store/security/securitySelectors';
import { NewPin } from '../../components/NewPin/NewPin';
import { Screen } from '../../components/Screen/Screen';
import { SecretScreen } from '../../components/SecretScreen/SecretScreen';
import { showToast } from '../../components/Toast/Toast';

export function usePinChoice() {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectSecurity(state).session);
  const [choice, setChoice] = useState<{ session: number; setPin(pin: string): Promise<void> }>();
  return {
    /** There from when the present PIN is given until the choice ends or the user leaves the app. */
    setPin: choice?.session === session ? choice.setPin : undefined,
    async begin(request: ReturnType<typeof requestPinChoice>) {
      const setPin = await dispatch(request);
      if (setPin) setChoice({ session, setPin });
    },
    end: () => setChoice(undefined),
  };
}

interface PinChoiceProps {
  choice: ReturnType<typeof usePinChoice>;
  title: string;
  hint?: string;
  /** The toast. */
  done: string;
}

export function PinChoice({ choice, title, hint, done }: PinChoiceProps) {
  async function keep(pin: string) {
    await choice.setPin?.(pin);
    choice.end();
    showToast(done);
  }
  return (
    <Screen title={title} onLeave={choice.end}>
      <SecretScreen>
        <NewPin hint={hint} onChosen={keep} />
      </SecretScreen>
    </Screen>
  );
}
