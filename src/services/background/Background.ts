/** What the system offers for work that outlasts the user's attention. It adds no rejection. */
export interface Background {
  /** Whether a long scan can go on behind other apps, as under Android's data-sync service. */
  readonly hasService: boolean;
  /** Asks for the periodic task, or withdraws it. The system decides when it runs. */
  schedule(wanted: boolean): Promise<void>;
  /** The screen stays on while any reason holds. */
  keepAwake(awake: boolean, reason?: 'payment'): Promise<void>;
  /** Asks the system not to suspend the app before this short work ends, should the user leave. */
  finish<Result>(work: Promise<Result>): Promise<Result>;
  /** A delay that runs in the background too, where timers may pause. */
  wait(milliseconds: number): Promise<void>;
}
