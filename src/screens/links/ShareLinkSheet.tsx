import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useAppDispatch, useServices } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { readLinkUrl } from '../../store/links/shareLink';
import { withoutLeaving } from '../../store/security/leaving';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Sheet } from '../../components/Sheet/Sheet';
import { showToast } from '../../components/Toast/Toast';

interface ShareLinkSheetProps {
  linkId: string | null;
  onClose: () => void;
}

/** The link is never drawn: it goes straight to the share sheet or the clipboard. */
export function ShareLinkSheet({ linkId, onClose }: ShareLinkSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet open={linkId !== null} title={t('links.shareTitle')} onClose={onClose}>
      {linkId !== null && <Choices linkId={linkId} onClose={onClose} />}
    </Sheet>
  );
}

function Choices({ linkId, onClose }: ShareLinkSheetProps & { linkId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const action = useAction();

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

  return (
    <>
      <Notice tone="warning" message={t('links.shareWarning')} />
      {action.problem && <ProblemNotice problem={action.problem} />}
      <Button icon="share" label={t('common.share')} onPress={share} />
      <Button variant="secondary" label={t('common.copy')} onPress={copy} />
    </>
  );
}
