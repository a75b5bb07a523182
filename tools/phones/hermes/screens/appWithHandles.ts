// The app as a phone runs it, and the few handles by which the journey skips ahead.
import '../../../../index';
import { router } from 'expo-router';
import { appStore } from '../../../../src/appStore';
import { networkAllowed } from '../../../../src/store/network/networkSlice';
import { lockApp } from '../../../../src/store/security/keys';
import { choosePin } from '../../../../src/store/security/securitySettings';
import { addWallet } from '../../../../src/store/wallets/manageWallets';

const handles = { router, store: appStore, addWallet, choosePin, lockApp, networkAllowed };

export type Handles = typeof handles;

Object.assign(globalThis, { handles });
