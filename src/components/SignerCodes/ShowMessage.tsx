import { hexToBytes } from '@noble/hashes/utils.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useServices } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { framesOf, kindOf, MAX_CODED_BYTES } from '../../monero/signer/messages';
import { withoutLeaving } from '../../store/security/leaving';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { QrCode } from '../QrCode/QrCode';
import { Text } from '../Text/Text';

/** Our scanner takes about two pictures a second, and should seldom meet a frame twice. */
const FRAME_MS = 400;

/** A message for the other phone, as an animated code or a file. Only the wallet's view key opens it. */
export function ShowMessage({ message, hint }: { message: string; hint: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { run, busy, problem } = useAction();
  const isCoded = message.length / 2 <= MAX_CODED_BYTES;

  const file = () => ({
    name: kindOf(message),
    mimeType: 'application/octet-stream',
    bytes: hexToBytes(message),
  });
  return (
    <>
      {isCoded ? <Text align="center">{hint}</Text> : <Notice message={t('signer.onlyAsFile')} />}
      {isCoded && <AnimatedCode key={message} message={message} />}
      {problem && <ProblemNotice problem={problem} />}
      <Button
        compact
        variant="text"
        icon="share"
        label={t('signer.saveFile')}
        busy={busy}
        onPress={() => run(() => dispatch(withoutLeaving(files.share(file()))))}
      />
    </>
  );
}

function AnimatedCode({ message }: { message: string }) {
  const { t } = useTranslation();
  const [nextFrame] = useState(() => framesOf(message));
  // An object, since a frame may repeat.
  const [frame, setFrame] = useState(() => ({ text: nextFrame() }));
  // Timed from the last drawing, so that a slow phone still answers taps.
  useEffect(() => {
    const timer = setTimeout(() => setFrame({ text: nextFrame() }), FRAME_MS);
    return () => clearTimeout(timer);
  }, [frame, nextFrame]);
  return <QrCode large value={frame.text} label={t('signer.code')} />;
}
