import { useEffect, useState } from 'react';

import { useAppSelector, useServices } from '../../hooks/store';
import { selectPreferences } from '../../store/preferences/preferencesSlice';

const PLAIN_ORDER = [...'1234567890'];
const RANK_BYTES = 4;

/** The pad's ten digits, row by row. Null until a shuffled pad has its first order. */
export function useKeyOrder() {
  const { random } = useServices();
  const isShuffled = useAppSelector((state) => selectPreferences(state).shufflePinPad);
  const [shuffled, setShuffled] = useState<string[] | null>(null);
  const [round, setRound] = useState(0);

  useEffect(() => {
    if (!isShuffled) return;
    random.bytes(PLAIN_ORDER.length * RANK_BYTES).then(
      (bytes) => {
        const ranks = new Uint32Array(Uint8Array.from(bytes).buffer);
        setShuffled([...PLAIN_ORDER].sort((a, b) => ranks[Number(a)]! - ranks[Number(b)]!));
      },
      // A plain pad is better than none.
      () => setShuffled(PLAIN_ORDER),
    );
  }, [isShuffled, random, round]);

  return { order: isShuffled ? shuffled : PLAIN_ORDER, reshuffle: () => setRound((n) => n + 1) };
}
