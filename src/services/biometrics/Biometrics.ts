/** Fingerprint or face of the strong class. The phone's passcode never stands in for it. */
export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Prompts, and trusts the fingers and faces that are enrolled now. False if refused. */
  enrol(prompt: string): Promise<boolean>;
  /** `changed` means that the phone's enrolment is no longer the trusted one. */
  check(prompt: string): Promise<'approved' | 'refused' | 'changed'>;
  forget(): Promise<void>;
}
