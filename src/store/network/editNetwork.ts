import type { UnknownAction } from '@reduxjs/toolkit';

import { WalletError } from '../../monero/WalletError';
import { saveSettings } from '../persistence';
import type { AppThunk } from '../types';
import { sealPassword } from './applyNetwork';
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
    const sealedLogin = login && {
      username: login.username,
      sealedPassword: await sealPassword(services, url, login.password),
    };
    await dispatch(changeAndSave(nodeSaved({ node: { url, login: sealedLogin }, replaces })));
  };
