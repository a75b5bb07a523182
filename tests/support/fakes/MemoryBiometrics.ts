import type { Biometrics } from '../../../src/services/biometrics/Biometrics';

export class MemoryBiometrics implements Biometrics {
  /** Names the phone's enrolment. Null is a phone without strong biometrics. */
  finger: string | null = null;
  /** How the user meets each prompt. */
  respond: () => Promise<boolean> = async () => true;
  prompts: string[] = [];
  private trusted: string | null = null;

  async isAvailable() {
    return this.finger !== null;
  }

  async enrol(prompt: string) {
    if (this.finger === null || !(await this.ask(prompt))) return false;
    this.trusted = this.finger;
    return true;
  }

  async check(prompt: string) {
    if (this.trusted === null || this.trusted !== this.finger) return 'changed';
    return (await this.ask(prompt)) ? 'approved' : 'refused';
  }

  async forget() {
    this.trusted = null;
  }

  private ask(prompt: string) {
    this.prompts.push(prompt);
    return this.respond();
  }
}
