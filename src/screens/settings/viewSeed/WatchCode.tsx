import { useTranslation } from 'react-i18next';
import { watchCodeOf } from '../../../monero/signer/watchCode';
import { CopyButton } from '../../../components/CopyButton/CopyButton';
import { Detail, DetailList } from '../../../components/DetailList/DetailList';
import { AddressText } from '../../../components/AddressText/AddressText';
import { QrCode } from '../../../components/QrCode/QrCode';
import { SecretScreen, useSecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { Text } from '../../../components/Text/Text';
import { revealViewKey } from '../../../store/signer/revealViewKey';
import type { Wallet } from '../../../store/wallets/Wallet';
import { Reveal } from './Reveal';

export function WatchCode() {
  const { t } = useTranslation();
  return (
    <Reveal
      ask={revealViewKey}
      title={t('signer.watchCode')}
      message={t('signer.watchCodeMessage')}
      action={t('signer.showCode')}
    >
      {(viewKey, wallet) => (
        <SecretScreen>
          <Code wallet={wallet} viewKey={viewKey} />
        </SecretScreen>
      )}
    </Reveal>
  );
}

function Code({ wallet, viewKey }: { wallet: Wallet; viewKey: string }) {
  useSecretScreen();
  const { t } = useTranslation();
  return (
    <>
      <QrCode large value={watchCodeOf(wallet, viewKey)} label={t('signer.watchCode')} />
      <Text align="center">{t('signer.watchCodeHint')}</Text>
      <DetailList>
        <Detail label={t('seed.address')} action={<CopyButton text={wallet.address} />}>
          <AddressText value={wallet.address} />
        </Detail>
        <Detail label={t('seed.viewKey')} action={<CopyButton secret text={viewKey} />}>
          <AddressText value={viewKey} />
        </Detail>
      </DetailList>
    </>
  );
}
