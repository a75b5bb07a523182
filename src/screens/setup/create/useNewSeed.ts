import { useEffect, useEffectEvent, useState } from 'react';
import { draftNewWallet, type WalletDraft } from '../../../store/restore/draftWallet';
import { selectChainHeight } from '../../../store/sync/syncSelectors';
import { useAppDispatch, useAppSelector, useServices } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';

/** A node's height dates the seed closely. Without it the first scan is only longer. */
const WAIT_FOR_NODE_MS = 3000;

const CHECKED_WORDS = 3;

/** Makes one seed for as long as the screen lives, and picks the words to ask for. */
export function useNewSeed() {
  const dispatch = useAppDispatch();
  const { random } = useServices();
  const knowsHeight = useAppSelector((state) => selectChainHeight(state) !== null);
  const [made, setMade] = useState<{ draft: WalletDraft; asked: number[] }>();
  const { run, problem } = useAction();

  const make = () =>
    run(async () => {
      const draft = await dispatch(draftNewWallet());
      const asked = new Set<number>();
      while (asked.size < CHECKED_WORDS) {
        const [byte = 0] = await random.bytes(1);
        asked.add(byte % draft.seed.words.length);
      }
      // Words that the user may be writing down are never replaced.
      setMade((earlier) => earlier ?? { draft, asked: [...asked].sort((a, b) => a - b) });
    });

  const makeOnce = useEffectEvent(() => made ?? make());
  useEffect(() => {
    const timer = setTimeout(makeOnce, knowsHeight ? 0 : WAIT_FOR_NODE_MS);
    return () => clearTimeout(timer);
  }, [knowsHeight]);

  return { made, problem, retry: make };
}
