import { useState } from 'react';
import { needsPassphrase } from '../../../monero/seed/readPhrase';
import type { Derivation } from '../../../monero/seed/Seed';
import { draftRestoredWallet, restoreHeightFor } from '../../../store/restore/draftWallet';
import { useAppDispatch } from '../../../hooks/store';
import { useRestorePoint } from '../../../hooks/useRestorePoint';
import { useSeedEntry } from './useSeedEntry';

export type RestoreFormState = ReturnType<typeof useRestoreForm>;

/** All that is typed on Restore. It outlives the later steps, so going back loses nothing. */
export function useRestoreForm() {
  const dispatch = useAppDispatch();
  const seed = useSeedEntry();
  const { phrase } = seed;
  const point = useRestorePoint((text) => dispatch(restoreHeightFor(phrase, text)));
  const [passphrase, setPassphrase] = useState('');
  const [derivation, setDerivation] = useState<Derivation>('direct');
  const [anyAlphabet, setAnyAlphabet] = useState(false);

  const isEncrypted = phrase !== null && needsPassphrase(phrase);
  const isReady = phrase !== null && !point.problem && !(isEncrypted && passphrase === '');
  return {
    seed,
    point,
    passphrase,
    setPassphrase,
    derivation,
    setDerivation,
    anyAlphabet,
    setAnyAlphabet,
    isEncrypted,
    isEmpty: seed.isEmpty && passphrase === '' && point.text === '',
    clear() {
      seed.clear();
      point.setText('');
      setPassphrase('');
      setDerivation('direct');
    },
    /** Null until the form is complete. */
    derive: isReady
      ? () =>
          dispatch(
            draftRestoredWallet(phrase, { passphrase, derivation, restorePoint: point.text }),
          )
      : null,
  };
}
