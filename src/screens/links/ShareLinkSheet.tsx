import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectLink } from '../../store/links/linkSelectors';
import { readLinkUrl } from '../../store/links/shareLink';
import { withoutLeaving } from '../../store/security/leaving';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { QrCode } from '../../components/QrCode/QrCode';
import { SecretScreen } from '../../components/SecretScreen/SecretScreen';
import { Sheet } from '../../components/Sheet/Sheet';
import { showToast } from '../../components/Toast/Toast';

interface ShareLinkSheetProps {
  linkId: string | null;
  onClose: () => void;
}

/** The link is drawn only as a code, which goes when the app drops its keys or the link is claimed. */
export function ShareLinkSheet({ linkId, onClose }: ShareLinkSheetProps) {
  const { t } = useTranslation();
  const session = useAppSelector((state) => state.security.session);
  const isReady = useAppSelector((state) => selectLink(state, linkId ?? '')?.state === 'ready');
  return (
    <Sheet open={isReady} title={t('links.shareTitle')} onClose={onClose}>
      {linkId !== null && <Choices key={session} linkId={linkId} onClose={onClose} />}
    </Sheet>
  );
}

function Choices({ linkId, onClose }: ShareLinkSheetProps & { linkId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const action = useAction();
  const [shownUrl, setShownUrl] = useState<string | null>(null);

  const handOver = (deliver: (message: string) => Promise<unknown>) => () =>
    action.run(async () => {
      const url = await dispatch(readLinkUrl(linkId));
      if (url !== null) await deliver(t('links.shareText', { url }));
    });

  const share = handOver((message) =>
    dispatch(withoutLeaving(Share.share({ message }))).then(onClose, () =>
      showToast(t('receive.shareFailed'), 'warning'),
    ),
  );

  const copy = handOver(async (message) => {
    await clipboard.copySecret(message);
    showToast(t('common.copied'));
    onClose();
  });

  const show = () => action.run(async () => setShownUrl(await dispatch(readLinkUrl(linkId))));

  if (shownUrl !== null) {
    return (
      <SecretScreen>
        <QrCode value={shownUrl} label={t('links.qrCode')} />
        <Notice tone="warning" message={t('links.qrWarning')} />
      </SecretScreen>
    );
  }
  return (
    <>
      <Notice tone="warning" message={t('links.shareWarning')} />
      {action.problem && <ProblemNotice problem={action.problem} />}
      <Button icon="share" label={t('common.share')} onPress={share} />
      <Button variant="secondary" label={t('common.copy')} onPress={copy} />
      <Button variant="secondary" label={t('links.showQr')} onPress={show} />
    </>
  );
}
