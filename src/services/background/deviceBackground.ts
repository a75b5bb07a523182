import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import type { Background } from './Background';

const TASK = 'sync';
const INTERVAL_MINUTES = 15;
/** Android gives a task ten minutes and no warning. */
const RUN_LIMIT_MS = 9 * 60_000;
const FINISH_LIMIT_MS = 2 * 60_000;

let finishing = 0;

export const deviceBackground: Background = {
  hasService: Platform.OS === 'android',
  schedule: (wanted) =>
    (wanted
      ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK)
    ).catch(() => undefined),
  keepAwake: (awake, reason) =>
    (awake ? activateKeepAwakeAsync(reason ?? TASK) : deactivateKeepAwake(reason ?? TASK)).catch(
      () => undefined,
    ),
  finish(work) {
    const name = `finish-${(finishing += 1)}`;
    phoneSupport.keepRunning(name, FINISH_LIMIT_MS).catch(() => undefined);
    return work.finally(() => void phoneSupport.letSleep(name).catch(() => undefined));
  },
  wait: (milliseconds) => phoneSupport.wait(milliseconds),
};

/** Call it as the bundle loads: a background start draws no screen. `run` resolves to its success. */
export function defineBackgroundTask(run: (toldToStop: Promise<void>) => Promise<boolean>): void {
  defineTask(TASK, async () => {
    let stop = () => {};
    const toldToStop = new Promise<void>((resolve) => (stop = resolve));
    const timer = setTimeout(stop, RUN_LIMIT_MS);
    const expiry = phoneSupport.addListener('timeIsUp', stop);

    const succeeded = await run(toldToStop).catch(() => false);
    clearTimeout(timer);
    expiry.remove();
    return succeeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}
