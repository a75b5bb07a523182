import type { UnknownAction } from '@reduxjs/toolkit';

import { WalletError } from '../../monero/WalletError';
import { saveSettings } from '../persistence';
import type { AppThunk } from '../types';
import { sealLogin } from './applyNetwork';
import { nodeSaved } from './networkSlice';
import type { NodeEntry } from './NodeEntry';

/** Takes effect at once. Rejects if it could not be stored, since a restart would then undo it. */
export const changeAndSave =
  (action: UnknownAction): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(action);
    return dispatch(saveSettings());
  };

/** Adds a custom node and uses it, or changes the one whose URL is `replaces`. */
export const saveNode =
  ({ url, login }: NodeEntry, replaces?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const isListed = getState().network.customNodes.some((node) => node.url === url);
    if (isListed && url !== replaces) throw new WalletError('nodeDuplicate');
    const node = { url, login: await sealLogin(services, url, login) };
    await dispatch(changeAndSave(nodeSaved({ node, replaces })));
  };
