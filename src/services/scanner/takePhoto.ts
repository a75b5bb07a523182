import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

/**
 * A JPEG in base64. The camera hands it over as a file, which must not stay: it may show a link's
 * secret.
 */
export async function takePhoto(camera: CameraView): Promise<string> {
  const { uri } = await camera.takePictureAsync({ quality: 0.7, shutterSound: false });
  const file = new File(uri);
  try {
    return file.base64Sync();
  } finally {
    file.delete();
  }
}
