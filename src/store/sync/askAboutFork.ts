import { newerForkSeen } from '../network/networkSlice';
import type { AppThunk } from '../types';
import { noteNewerFork, readStatus } from './checkNode';

/**
 * Asks all of these nodes about a fork that this build does not know. A chain must pass the fork's
 * height to disprove it, so one node's word on that height is not taken against most of the others'.
 * They must still go on at pace from where they stand, which nodes that missed a real fork cannot.
 */
export const askAboutFork =
  (urls: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { config }) => {
    const answers = await Promise.all(
      urls.map((url) => dispatch(readStatus({ url })).catch(() => [])),
    );
    const statuses = answers.flat().filter(({ network }) => network === config.nodeNetwork);
    const claims = statuses.filter(({ forkUnknown }) => forkUnknown);
    const denials = statuses.filter(
      ({ forkUnknown, synchronized }) => synchronized && !forkUnknown,
    );
    if (claims[0]) dispatch(noteNewerFork(claims[0]));

    const fork = getState().network.newerFork;
    const height = Math.max(...denials.map((status) => status.height));
    const isOutvoted = claims.length <= 1 && denials.length > urls.length / 2;
    if (fork && isOutvoted && height < fork.height) dispatch(newerForkSeen({ ...fork, height }));
  };
