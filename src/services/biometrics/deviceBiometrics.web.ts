import type { Biometrics } from './Biometrics';

/**
 * The preview has no sensor until `standIn.finger` in localStorage names an enrolled finger. Its
 * prompt is the browser's own dialog.
 */
const finger = () => localStorage.getItem('standIn.finger');
const TRUSTED = 'keystore.biometricWitness';

export const deviceBiometrics: Biometrics = {
  isAvailable: async () => finger() !== null,
  async enrol(prompt) {
    const enrolled = finger();
    if (enrolled === null || !confirm(prompt)) return false;
    localStorage.setItem(TRUSTED, enrolled);
    return true;
  },
  async check(prompt) {
    if (finger() === null || finger() !== localStorage.getItem(TRUSTED)) return 'changed';
    return confirm(prompt) ? 'approved' : 'refused';
  },
  forget: async () => localStorage.removeItem(TRUSTED),
};
