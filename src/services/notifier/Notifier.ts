/** Notifications made on the phone. Without permission nothing shows, and nothing fails. */
export interface Notifier {
  /** Resolves to whether notifications may be shown. */
  askPermission(): Promise<boolean>;
  /** The same, without a question to the user. */
  isPermitted(): Promise<boolean>;
  /** A second one with the same id replaces the first. Android has a switch for each topic. */
  notify(notification: {
    id: string;
    title: string;
    body: string;
    topic?: 'alerts' | 'payments';
  }): Promise<void>;
  /** It takes no text, so it cannot show an amount or a name. `asService` keeps Android running. */
  showScan(scan: { percent: number; asService: boolean }): Promise<void>;
  /** Also ends the service. */
  hideScan(): Promise<void>;
}
