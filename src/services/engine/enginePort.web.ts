import type { EnginePort } from '../../../modules/wallet-engine/src/EnginePort';
import { listenToPreview, sendToPreview } from '../preview/previewConnection.web';

export function createEnginePort(): EnginePort {
  return { send: sendToPreview, listen: listenToPreview };
}
