import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenGuard } from './ScreenGuard';

export const deviceScreenGuard: ScreenGuard = {
  blockCapture: (holder) => ScreenCapture.preventScreenCaptureAsync(holder),
  releaseCapture: (holder) => ScreenCapture.allowScreenCaptureAsync(holder),
  async coverSwitcher() {
    // On Android the engine's module does it as the activity starts.
    if (Platform.OS === 'ios') await ScreenCapture.enableAppSwitcherProtectionAsync(1);
  },
};
