import { base64 } from '@scure/base';
import type { CameraView } from 'expo-camera';

export async function takePhoto(camera: CameraView): Promise<Uint8Array> {
  const { uri } = await camera.takePictureAsync({ quality: 0.7, imageType: 'jpg' });
  return base64.decode(uri.slice(uri.indexOf(',') + 1));
}
