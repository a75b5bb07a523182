import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useQrScanner } from './useQrScanner';
import { Notice } from '../Notice/Notice';

/** Enough for any payment request, and quick to take and decode. */
const PICTURE_SIZE = '640x480';

export function Viewfinder({ onText }: { onText: (text: string) => void }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const camera = useQrScanner(state === 'ready', onText);
  if (state === 'failed') return <Notice tone="danger" message={t('scan.cameraFailed')} />;
  return (
    <Frame aria-hidden>
      {/* Never pass onBarcodeScanned: it would turn on the camera library's own scanner. */}
      <CameraView
        ref={camera}
        facing="back"
        pictureSize={PICTURE_SIZE}
        animateShutter={false}
        style={{ flex: 1 }}
        onCameraReady={() => setState((current) => (current === 'failed' ? current : 'ready'))}
        onMountError={() => setState('failed')}
      />
      <Target />
    </Frame>
  );
}

const Frame = styled.View`
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.lg}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Target = styled.View`
  position: absolute;
  top: 10%;
  left: 10%;
  width: 80%;
  height: 80%;
  border: 3px solid ${({ theme }) => theme.colors.gradientTop};
  border-radius: ${({ theme }) => theme.radii.lg}px;
`;
