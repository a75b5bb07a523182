import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../monero/WalletError';
import type { ProxyEndpoint } from '../../services/engine/networkCalls';
import { appErased } from '../security/securitySlice';

/** A node is known by its URL. */
export interface SavedNode {
  url: string;
  /** The password is sealed by the sync key and bound to the URL. */
  login?: { username: string; sealedPassword: string };
}

/** Where and when a node first told of rules that this build does not know. */
export interface NewerFork {
  height: number;
  time: number;
  /** Of the build that was told. */
  newestKnownFork: number;
}

export interface NetworkState {
  /**
   * The user has had the chance to choose a node and Tor. It is stored with those choices and never
   * inferred, so that settings which get lost cannot turn into the clear net.
   */
  allowed: boolean;
  /** The next wallet is made as an offline signer's. With wallets, they decide: see `selectIsSigner`. */
  wantsSigner: boolean;
  customNodes: SavedNode[];
  /** Null leaves the choice to the app, which starts with the build's default. */
  selectedUrl: string | null;
  /** The listed node that the app has moved to since it started. */
  fallbackUrl: string | null;
  newerFork: NewerFork | null;
  /** The user has said that the node in use may undo any number of blocks, once. */
  followsAnyChain: boolean;
  /** The certificates that the user accepted, or `ANY_CERTIFICATE`, by URL. */
  fingerprints: Record<string, string>;
  torEnabled: boolean;
  proxy: ProxyEndpoint;
  /** How many node tests are under way. */
  tests: number;
  /** Rises whenever the engine is given another setting. */
  revision: number;
  /** What the last probe of the node in use found wrong. */
  problem: Problem | null;
  /** The latest answer of each node since the app started, if it was a good one, by URL. */
  readings: Record<string, { height: number; latencyMs: number }>;
}

export const PERSISTED_NETWORK: (keyof NetworkState)[] = [
  'allowed',
  'wantsSigner',
  'customNodes',
  'selectedUrl',
  'newerFork',
  'fingerprints',
  'torEnabled',
  'proxy',
];

const initialState: NetworkState = {
  allowed: false,
  wantsSigner: false,
  customNodes: [],
  selectedUrl: null,
  fallbackUrl: null,
  newerFork: null,
  followsAnyChain: false,
  fingerprints: {},
  torEnabled: false,
  proxy: { host: '127.0.0.1', port: 9050 },
  tests: 0,
  revision: 0,
  problem: null,
  readings: {},
};

function forgetNode(state: NetworkState, url: string): void {
  state.customNodes = state.customNodes.filter((node) => node.url !== url);
  delete state.fingerprints[url];
  delete state.readings[url];
}

const slice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    networkAllowed(state) {
      state.allowed = true;
    },
    signerChosen(state, { payload }: PayloadAction<boolean>) {
      state.wantsSigner = payload;
      state.allowed = false;
    },
    nodeSelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedUrl = payload;
    },
    nodeGaveWay(state, { payload: next }: PayloadAction<string>) {
      state.fallbackUrl = next;
    },
    newerForkSeen(state, { payload }: PayloadAction<NewerFork | null>) {
      state.newerFork = payload;
    },
    anyChainAllowed(state, { payload }: PayloadAction<boolean>) {
      state.followsAnyChain = payload;
    },
    nodeSaved(state, { payload }: PayloadAction<{ node: SavedNode; replaces?: string }>) {
      const { node, replaces = node.url } = payload;
      if (replaces !== node.url) forgetNode(state, replaces);
      if (!payload.replaces || state.selectedUrl === replaces) state.selectedUrl = node.url;
      const index = state.customNodes.findIndex(({ url }) => url === node.url);
      state.customNodes[index < 0 ? state.customNodes.length : index] = node;
    },
    nodeDeleted(state, { payload }: PayloadAction<string>) {
      forgetNode(state, payload);
      if (state.selectedUrl === payload) state.selectedUrl = null;
    },
    /** Replaces the list. The caller keeps the node in use in it. */
    nodesImported(
      state,
      { payload }: PayloadAction<{ nodes: SavedNode[]; fingerprints: Record<string, string> }>,
    ) {
      for (const { url } of state.customNodes) {
        if (!payload.nodes.some((node) => node.url === url)) forgetNode(state, url);
      }
      state.customNodes = payload.nodes;
      state.fingerprints = { ...payload.fingerprints, ...state.fingerprints };
    },
    fingerprintAccepted(state, { payload }: PayloadAction<{ url: string; fingerprint: string }>) {
      state.fingerprints[payload.url] = payload.fingerprint;
    },
    fingerprintForgotten(state, { payload: url }: PayloadAction<string>) {
      delete state.fingerprints[url];
    },
    torSwitched(state, { payload }: PayloadAction<boolean>) {
      state.torEnabled = payload;
    },
    proxyChosen(state, { payload }: PayloadAction<ProxyEndpoint>) {
      state.proxy = payload;
    },
    testsChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.tests = Math.max(0, state.tests + payload);
    },
    /** The engine has been given a new setting. Work that should follow a change follows this. */
    networkApplied(state) {
      state.revision += 1;
      state.problem = null;
      state.followsAnyChain = false;
    },
    nodeChecked(state, { payload }: PayloadAction<Problem | null>) {
      state.problem = payload;
    },
    nodeRead(
      state,
      { payload }: PayloadAction<{ url: string; height: number; latencyMs: number }>,
    ) {
      const { url, ...reading } = payload;
      state.readings[url] = reading;
    },
    nodeFailed(state, { payload: url }: PayloadAction<string>) {
      delete state.readings[url];
    },
  },
  // The node and Tor stay, so that the restore which follows goes where the user wanted.
  extraReducers: (builder) =>
    builder.addCase(appErased, (state) => {
      state.allowed = false;
    }),
});

export const networkReducer = slice.reducer;
export const {
  anyChainAllowed,
  fingerprintAccepted,
  fingerprintForgotten,
  networkAllowed,
  networkApplied,
  newerForkSeen,
  nodeChecked,
  nodeDeleted,
  nodeFailed,
  nodeGaveWay,
  nodeRead,
  nodeSaved,
  nodeSelected,
  nodesImported,
  proxyChosen,
  signerChosen,
  testsChanged,
  torSwitched,
} = slice.actions;
