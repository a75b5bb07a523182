import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

/** The camera hands its picture over as a file, which must not stay: it may show a link's secret. */
export async function takePhoto(camera: CameraView): Promise<Uint8Array> {
  const { uri } = await camera.takePictureAsync({ quality: 0.7, shutterSound: false });
  const file = new File(uri);
  try {
    return file.bytesSync();
  } finally {
    file.delete();
  }
}
