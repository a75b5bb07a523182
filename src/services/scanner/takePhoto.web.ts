import type { CameraView } from 'expo-camera';

export async function takePhoto(camera: CameraView): Promise<string> {
  const { uri } = await camera.takePictureAsync({ quality: 0.7, imageType: 'jpg' });
  return uri.slice(uri.indexOf(',') + 1);
}
