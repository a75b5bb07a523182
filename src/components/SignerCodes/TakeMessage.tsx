import { bytesToHex } from '@noble/hashes/utils.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useServices } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { createFrameReader, kindOf, MAX_MESSAGE_BYTES } from '../../monero/signer/messages';
import { withoutLeaving } from '../../store/security/leaving';
import { Button } from '../Button/Button';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { QrCamera } from '../QrCamera/QrCamera';
import { Skeleton } from '../Skeleton/Skeleton';

interface TakeMessageProps {
  hint: string;
  /** A rejection is shown, until the user tries again. */
  onMessage: (message: string) => Promise<unknown>;
}

/** Takes the other phone's message from its animated code, or from a file. */
export function TakeMessage({ hint, onMessage }: TakeMessageProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { run, busy, problem } = useAction();
  const [read] = useState(createFrameReader);
  const [fraction, setFraction] = useState(0);

  function take(message: string) {
    kindOf(message);
    return onMessage(message);
  }
  function takeFrame(text: string) {
    const { fraction: done, message } = read(text);
    setFraction(message ? 0 : done);
    if (message) void run(async () => take(message));
  }
  async function pick() {
    const [bytes] = await dispatch(withoutLeaving(files.pick({ maxBytes: MAX_MESSAGE_BYTES })));
    if (bytes) await take(bytesToHex(bytes));
  }

  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      {problem && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => run(async () => undefined)}
        />
      )}
      {busy && <Skeleton height={240} />}
      {!busy && !problem && (
        <>
          <QrCamera hint={hint} onText={takeFrame} />
          <ProgressBar label={t('signer.progress')} fraction={fraction} />
        </>
      )}
      <Button
        compact
        variant="text"
        icon="document"
        label={t('signer.openFile')}
        disabled={busy}
        onPress={() => run(pick)}
      />
    </>
  );
}
