/** Phones, and the emulator on Intel and AMD machines. */
export const ANDROID_ABIS = ['arm64-v8a', 'x86_64'];

/** Android 9 is the first that lets an app clear the clipboard. */
export const ANDROID_MIN_SDK = 28;
