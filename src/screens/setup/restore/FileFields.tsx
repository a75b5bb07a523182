import { useTranslation } from 'react-i18next';
import type { WalletFile } from '../../../monero/oldWallet/walletFiles';
import { RestorePointField } from '../../../components/RestorePointField/RestorePointField';
import { Row } from '../../../components/Row/Row';
import { HiddenField } from './HiddenField';
import type { RestoreFormState } from './useRestoreForm';

export function FileFields({ form, file }: { form: RestoreFormState; file: WalletFile }) {
  const { t } = useTranslation();
  return (
    <>
      <Row
        icon="document"
        title={t('restore.walletFile')}
        caption={t(file.cache ? 'restore.withCache' : 'restore.withoutCache')}
      />
      <HiddenField
        label={t('nodes.password')}
        hint={t('restore.passwordHint')}
        eyeLabels={{ show: t('restore.showPassword'), hide: t('restore.hidePassword') }}
        value={form.password}
        onChangeText={form.setPassword}
      />
      <RestorePointField
        point={form.point}
        label={t('restore.point')}
        hint={t('restore.fileStartHint')}
      />
    </>
  );
}
