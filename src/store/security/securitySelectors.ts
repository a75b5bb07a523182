import type { RootState } from '../types';

export const selectSecurity = (state: RootState) => state.security;
export const selectHasPin = (state: RootState) => state.security.hasPin;
export const selectKeysOpen = (state: RootState) => state.security.keysOpen;
export const selectInBackground = (state: RootState) => state.security.presence === 'background';

/** In front and unlocked, which before the first PIN takes no keys. */
export const selectInUse = ({ security }: RootState) =>
  security.hasPin ? security.keysOpen : security.presence !== 'background';

/** A system prompt of our own leaves the screen behind it as it is. */
export const selectCovered = ({ security }: RootState) =>
  security.presence === 'background' || (security.presence === 'inactive' && !security.errands);

/** A finger can be forced, so it approves nothing where there is a second PIN to hide behind. */
export const selectBiometricsAccepted = ({ security, pinSets }: RootState) =>
  security.biometrics &&
  (security.locked ||
    (pinSets.inner.length === 0 && ['pay', 'reveal', 'prove'].includes(security.approval ?? '')));
