// The part of a backup that belongs to no wallet: contacts, nodes and alerts. It holds no setting, so
// an import can change none.
import type { SharedPart } from '../../monero/backup/contents';
import { isNewer } from '../../monero/editTime';
import { ANY_CERTIFICATE } from '../../services/engine/networkCalls';
import { type Contact, contactNamer, payeeKey } from '../contacts/Contact';
import { selectContacts } from '../contacts/contactsSlice';
import { changeContacts } from '../contacts/manageContacts';
import { openLogin, sealLogin } from '../network/applyNetwork';
import { nodesImported, type SavedNode } from '../network/networkSlice';
import { nodeInUse, shippedUrls } from '../network/nodeList';
import { askToNotify, isSameAlert, MAX_ALERTS } from '../prices/addAlert';
import { selectAlerts } from '../prices/priceSelectors';
import { alertsImported } from '../prices/pricesSlice';
import type { AppThunk } from '../types';
import { itemKey, type ItemTimes, timesMerged } from './backupSlice';

export const readSharedPart =
  (): AppThunk<Promise<SharedPart>> => async (_dispatch, getState, services) => {
    const state = getState();
    const { customNodes, fingerprints } = state.network;
    const nodes = customNodes.map(async (node) => ({
      url: node.url,
      login: await openLogin(services, node),
      // Leave to take any certificate is a weaker setting, which each phone must give for itself.
      fingerprint: fingerprints[node.url] === ANY_CERTIFICATE ? undefined : fingerprints[node.url],
      editedAt: state.backup.nodeEdits[itemKey(node.url)],
    }));
    return {
      madeAt: services.clock.now(),
      contacts: selectContacts(state),
      nodes: await Promise.all(nodes),
      alerts: selectAlerts(state).map(({ armed: _byThePrice, ...alert }) => alert),
      deletions: state.backup.deletions,
    };
  };

export const mergeSharedPart =
  (theirs: SharedPart): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const deletions = { ...getState().backup.deletions };
    for (const [key, time] of Object.entries(theirs.deletions)) {
      deletions[key] = Math.max(time, deletions[key] ?? 0);
    }
    await dispatch(changeContacts((ours) => mergeContacts(ours, theirs.contacts, deletions)));
    dispatch(mergeAlerts(theirs.alerts, deletions));
    await dispatch(mergeNodes(theirs.nodes, deletions));
  };

type Item = { editedAt?: number };

/** One item for each key: the newest, and on a tie the first. */
function newestBy<Kind extends Item>(items: readonly Kind[], keyOf: (item: Kind) => string) {
  const newest = new Map<string, Kind>();
  for (const item of items) {
    const rival = newest.get(keyOf(item));
    if (!rival || isNewer(item, rival)) newest.set(keyOf(item), item);
  }
  return [...newest.values()];
}

const isDeleted = (deletions: ItemTimes, id: string, editedAt = 0) =>
  (deletions[itemKey(id)] ?? -1) >= editedAt;

/** Two phones may each have added the same address, or given two addresses the same name. */
function mergeContacts(ours: readonly Contact[], theirs: Contact[], deletions: ItemTimes) {
  const living = newestBy([...ours, ...theirs], ({ id }) => id).filter(
    ({ id, editedAt }) => !isDeleted(deletions, id, editedAt),
  );
  const merged = newestBy(living, payeeKey);
  const own = new Set(ours);
  const distinctName = contactNamer(merged.filter((contact) => own.has(contact)));
  return merged.map((it) => (own.has(it) ? it : { ...it, name: distinctName(it.name) }));
}

const mergeAlerts =
  (theirs: SharedPart['alerts'], deletions: ItemTimes): AppThunk =>
  (dispatch, getState, { clock }) => {
    const isLiving = ({ id }: { id: string }) => !isDeleted(deletions, id);
    const kept = selectAlerts(getState()).filter(isLiving);
    const added = theirs
      .filter((alert) => isLiving(alert) && !kept.some((own) => isSameAlert(own, alert)))
      .slice(0, MAX_ALERTS - kept.length);
    dispatch(alertsImported({ kept, added, now: clock.now() }));
    if (added.length > 0) dispatch(askToNotify());
  };

/** The node in use stays exactly as it is, with its login and its certificate. */
const mergeNodes =
  (theirs: SharedPart['nodes'], deletions: ItemTimes): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const offered = await Promise.all(
      theirs.map(async ({ url, login, fingerprint, editedAt }) => ({
        node: { url, login: await sealLogin(services, url, login) },
        fingerprint,
        editedAt,
      })),
    );

    const { network, backup } = getState();
    const usedUrl = nodeInUse(network, services.config)?.url ?? '';
    const ours = network.customNodes.map((node) => ({
      node,
      editedAt: backup.nodeEdits[itemKey(node.url)],
    }));
    const { [itemKey(usedUrl)]: _ofTheNodeInUse, ...otherDeletions } = deletions;
    const merged = newestBy<{ node: SavedNode } & Item>(
      [...ours, ...offered.filter(({ node }) => node.url !== usedUrl)],
      ({ node }) => node.url,
    ).filter(({ node, editedAt }) => !isDeleted(otherDeletions, node.url, editedAt));

    // Only a node that is new to this phone brings its certificate, so no check here gets weaker.
    const known = new Set([...shippedUrls(services.config), ...ours.map(({ node }) => node.url)]);
    const fingerprints = offered
      .filter((it) => merged.includes(it) && !known.has(it.node.url))
      .flatMap(({ node, fingerprint }) => (fingerprint ? [[node.url, fingerprint]] : []));
    const nodeEdits = merged.map(({ node, editedAt = 0 }) => [itemKey(node.url), editedAt]);
    dispatch(
      nodesImported({
        nodes: merged.map(({ node }) => node),
        fingerprints: Object.fromEntries(fingerprints),
      }),
    );
    dispatch(timesMerged({ nodeEdits: Object.fromEntries(nodeEdits), deletions: otherDeletions }));
  };
