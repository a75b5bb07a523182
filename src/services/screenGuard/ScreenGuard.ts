export interface ScreenGuard {
  /** Resolves once screenshots and recordings are blocked, until every holder has released. */
  blockCapture(holder: string): Promise<void>;
  releaseCapture(holder: string): Promise<void>;
  /** Has the OS hide the app's picture in the app switcher, from now on. */
  coverSwitcher(): Promise<void>;
}
