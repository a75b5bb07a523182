import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { declineApproval } from '../../store/security/approval';
import { selectSecurity } from '../../store/security/securitySelectors';
import { PinCheck } from './PinCheck';
import { SecretScreen } from '../../components/SecretScreen/SecretScreen';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';

/** The face of `requestApproval`. */
export function ApprovalSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reason = useAppSelector((state) => selectSecurity(state).approval);
  if (!reason) return null;
  return (
    <Sheet
      open
      key={reason}
      title={t('approval.title')}
      onClose={() => dispatch(declineApproval())}
    >
      <Text color="muted" align="center">
        {t(`approval.${reason}`)}
      </Text>
      <SecretScreen>
        <PinCheck prompt={t(`approval.${reason}`)} />
      </SecretScreen>
    </Sheet>
  );
}
