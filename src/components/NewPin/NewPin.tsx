import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { toProblem } from '../../monero/WalletError';
import { PinPad } from '../PinPad/PinPad';
import { PinPage } from '../PinPad/PinPage';

interface NewPinProps {
  hint?: string;
  onChosen: (pin: string) => Promise<void>;
}

/** Takes a PIN twice. If `onChosen` rejects, it shows why and starts again. */
export function NewPin({ hint, onChosen }: NewPinProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const first = useRef('');
  const [repeating, setRepeating] = useState(false);
  const [error, setError] = useState<string>();

  function startAgain(reason: string) {
    first.current = '';
    setRepeating(false);
    setError(reason);
  }

  async function take(pin: string) {
    if (first.current === '') {
      first.current = pin;
      setRepeating(true);
      setError(undefined);
    } else if (pin !== first.current) {
      startAgain(t('pin.mismatch'));
    } else {
      await onChosen(pin).catch((failure) => startAgain(format.problem(toProblem(failure))));
    }
  }

  return (
    <PinPage title={t(repeating ? 'pin.repeat' : 'pin.choose')} hint={hint ?? t('pin.chooseHint')}>
      <PinPad onPin={take} error={error} />
    </PinPage>
  );
}
