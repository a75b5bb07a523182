import type { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef } from 'react';
import { takePhoto } from '../../services/scanner/takePhoto';
import { useServices } from '../../hooks/store';

/** Lets the camera refocus between two pictures, and spares the battery. */
const PAUSE_MS = 200;

/** While `active`, reads picture after picture from the camera that holds the returned ref. */
export function useQrScanner(active: boolean, onText: (text: string) => void) {
  const { engine } = useServices();
  const camera = useRef<CameraView>(null);
  const report = useEffectEvent(onText);

  useEffect(() => {
    if (!active) return;
    let stopped = false;
    let reported: string | undefined;
    let timer = setTimeout(look, 0);

    async function look() {
      // A camera that is still focusing fails a picture now and then, and the next one works.
      const text =
        camera.current &&
        (await takePhoto(camera.current)
          .then(async (jpeg) => (await engine.decodeQr({ jpeg })).text)
          .catch(() => null));
      if (stopped) return;
      if (text && text !== reported) report((reported = text));
      timer = setTimeout(look, PAUSE_MS);
    }

    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [active, engine]);

  return camera;
}
