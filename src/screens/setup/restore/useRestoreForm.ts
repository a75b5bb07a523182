import { useState } from 'react';
import { parseKey, parseOwnAddress, type TypedKeys } from '../../../monero/oldWallet/fitKeys';
import { readPickedFiles, type WalletFile } from '../../../monero/oldWallet/walletFiles';
import {
  hasSeveralParts,
  hasWholePhrase,
  readWalletText,
  type WalletText,
} from '../../../monero/oldWallet/walletText';
import { needsPassphrase } from '../../../monero/seed/readPhrase';
import type { Derivation } from '../../../monero/seed/Seed';
import { type Problem, toProblem, WalletError } from '../../../monero/WalletError';
import { draftFromFile, pickWalletFiles } from '../../../store/restore/draftFromFile';
import {
  draftFromKeys,
  draftRestoredWallet,
  restoreHeightFor,
} from '../../../store/restore/draftWallet';
import { useAppDispatch, useServices } from '../../../hooks/store';
import { useRestorePoint } from '../../../hooks/useRestorePoint';
import { problemOf } from '../../../utils/problemOf';
import { useSeedEntry } from './useSeedEntry';

export type RestoreFormState = ReturnType<typeof useRestoreForm>;

/** What came with a pasted or scanned wallet, and goes when another replaces it. */
const NOTHING_BROUGHT = { passphrase: '', restorePoint: '', address: '' };

const BLANK = {
  kind: 'words' as 'words' | 'keys' | 'file',
  passphrase: '',
  derivation: 'direct' as Derivation,
  keys: { address: '', spendKey: '', viewKey: '' } as TypedKeys,
  file: null as WalletFile | null,
  password: '',
  brought: NOTHING_BROUGHT,
  /** Why the last paste or pick was not taken. */
  refusal: undefined as Problem | undefined,
};

/** All that is entered on Restore. It outlives the later steps, so going back loses nothing. */
export function useRestoreForm() {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const seed = useSeedEntry();
  const [values, setValues] = useState(BLANK);
  const [anyAlphabet, setAnyAlphabet] = useState(false);
  const { kind, passphrase, derivation, keys, file, password, brought } = values;
  const phrase = kind === 'words' ? seed.phrase : null;
  const point = useRestorePoint((text) => dispatch(restoreHeightFor(phrase, text)));

  const change = (changes: Partial<typeof BLANK>) =>
    setValues((before) => ({ ...before, refusal: undefined, ...changes }));
  const refuse = (error: unknown) => change({ refusal: toProblem(error) });

  /** What the user has typed stays, since it may have been typed first. */
  function replaceWallet(changes: Partial<typeof BLANK>, next = NOTHING_BROUGHT) {
    if (next.restorePoint || point.text === brought.restorePoint) point.setText(next.restorePoint);
    const typed = passphrase === brought.passphrase ? '' : passphrase;
    change({
      file: null,
      password: '',
      passphrase: next.passphrase || typed,
      brought: next,
      ...changes,
    });
  }

  function takeWallet(found: WalletText) {
    const { restorePoint } = found;
    if (found.form === 'keys') {
      return replaceWallet(
        { kind: 'keys', keys: found.keys },
        { ...NOTHING_BROUGHT, restorePoint },
      );
    }
    if (!hasWholePhrase(found.words)) throw new WalletError('keysMissing');
    seed.enterPhrase(found.words);
    replaceWallet({ kind: 'words' }, { ...found, restorePoint });
  }
  const takeText = (text: string) => takeWallet(readWalletText(text));

  async function pickFiles() {
    const picked = await dispatch(pickWalletFiles());
    if (picked.length === 0) return;
    const found = readPickedFiles(picked, file);
    if (found.form === 'text') return takeText(found.text);
    const isSameWallet = found.file.keys === file?.keys;
    replaceWallet({ kind: 'file', file: found.file, password: isSameWallet ? password : '' });
  }

  const keyProblems = {
    address: problemOf(() => parseOwnAddress(keys.address)),
    spendKey: problemOf(() => parseKey(keys.spendKey)),
    viewKey: problemOf(() => parseKey(keys.viewKey)),
  };
  const isEncrypted = phrase !== null && needsPassphrase(phrase);

  function deriver() {
    const restorePoint = point.text;
    if (point.problem) return null;
    if (kind === 'file')
      return file && (() => dispatch(draftFromFile(file, password, restorePoint)));
    if (kind === 'keys') {
      const hasKey = `${keys.spendKey}${keys.viewKey}`.trim() !== '';
      const isReady = hasKey && !Object.values(keyProblems).some(Boolean);
      return isReady ? () => dispatch(draftFromKeys(keys, restorePoint)) : null;
    }
    if (!phrase || (isEncrypted && passphrase === '')) return null;
    const options = { passphrase, derivation, restorePoint, address: brought.address };
    return () => dispatch(draftRestoredWallet(phrase, options));
  }

  return {
    ...values,
    /** Changes with each edit of the wallet itself. */
    edition: [values, seed.entry],
    seed,
    point,
    keyProblems,
    anyAlphabet,
    setAnyAlphabet,
    isEncrypted,
    isEmpty:
      seed.isEmpty && !file && ![passphrase, point.text, ...Object.values(keys)].some(Boolean),
    /** Null until the form is complete. */
    derive: deriver(),
    setKind: (chosen: 'words' | 'keys') => change({ kind: chosen }),
    setPassphrase: (text: string) => change({ passphrase: text }),
    setDerivation: (chosen: Derivation) => change({ derivation: chosen }),
    setPassword: (text: string) => change({ password: text }),
    dropCache: () => change({ file: file && { ...file, cache: null } }),
    /** Throws for a text that is no wallet. */
    takeText,
    paste: () => clipboard.paste().then(takeText).catch(refuse),
    pickFiles: () => pickFiles().catch(refuse),
    /** A word box takes any form of wallet too. */
    enterWord(position: number, text: string) {
      try {
        const found = readWalletText(text);
        if (found.form === 'keys' || found.words !== text) return takeWallet(found);
        if (hasWholePhrase(text)) replaceWallet({});
        else if (values.refusal) change({});
        seed.enter(position, text);
      } catch (error) {
        refuse(error);
      }
    },
    enterKey(field: keyof TypedKeys, text: string) {
      try {
        if (hasSeveralParts(text)) takeText(text);
        else change({ keys: { ...keys, [field]: text } });
      } catch (error) {
        refuse(error);
      }
    },
    clear() {
      seed.clear();
      point.setText('');
      setValues({ ...BLANK, kind: kind === 'keys' ? kind : 'words' });
    },
  };
}
