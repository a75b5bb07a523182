/** What the system offers for work that outlasts the user's attention. No call rejects. */
export interface Background {
  /** Whether a long scan can go on behind other apps, as under Android's data-sync service. */
  readonly hasService: boolean;
  /** Asks for the periodic task, or withdraws it. The system decides when it runs. */
  schedule(wanted: boolean): Promise<void>;
  keepAwake(awake: boolean): Promise<void>;
}
