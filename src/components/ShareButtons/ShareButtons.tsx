import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import styled from 'styled-components/native';
import { useAppDispatch } from '../../hooks/store';
import { withoutLeaving } from '../../store/security/leaving';
import { Button } from '../Button/Button';
import { CopyButton } from '../CopyButton/CopyButton';
import { Inline } from '../Layout/Layout';
import { showToast } from '../Toast/Toast';

export function ShareButtons({ text }: { text: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const share = () =>
    dispatch(withoutLeaving(Share.share({ message: text }))).catch(() =>
      showToast(t('receive.shareFailed'), 'warning'),
    );
  return (
    <Inline $wrap>
      <Half>
        <CopyButton text={text} compact={false} variant="primary" icon="copy" />
      </Half>
      <Half>
        <Button variant="secondary" icon="share" label={t('common.share')} onPress={share} />
      </Half>
    </Inline>
  );
}

const Half = styled.View`
  flex-grow: 1;
  min-width: 45%;
`;
