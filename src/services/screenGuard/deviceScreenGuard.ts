import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenGuard } from './ScreenGuard';

/** Before Android 13 the window has one flag, which both blocks capture and blanks the app switcher. */
const hasOneFlag = () => Platform.OS === 'android' && Platform.Version < 33;

export const deviceScreenGuard: ScreenGuard = {
  blockCapture: (holder) => ScreenCapture.preventScreenCaptureAsync(holder),
  async releaseCapture(holder) {
    if (!hasOneFlag()) await ScreenCapture.allowScreenCaptureAsync(holder);
  },
  async coverSwitcher() {
    // On Android, PrivacyPackage.kt does it as the activity starts.
    if (Platform.OS === 'ios') await ScreenCapture.enableAppSwitcherProtectionAsync(1);
  },
};
