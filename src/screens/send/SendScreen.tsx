import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useSendForm } from './useSendForm';
import { useAppSelector } from '../../hooks/store';
import { selectIsWatchOnly } from '../../store/wallets/walletSelectors';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { Chips } from '../../components/Chips/Chips';
import { IconButton } from '../../components/IconButton/IconButton';
import { Notice } from '../../components/Notice/Notice';
import { PaymentScreen } from '../../components/PaymentScreen/PaymentScreen';
import { Row } from '../../components/Row/Row';
import { Recipients } from './Recipients';

const TABS = ['address', 'link'] as const;

export function SendScreen() {
  const { id } = useActiveWallet();
  // What was entered for one wallet never passes to another.
  return <Send key={id} walletId={id} />;
}

function Send({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const form = useSendForm(walletId);
  // A link's key comes from the spend key.
  const canFundLinks = !useAppSelector((state) => selectIsWatchOnly(state, walletId));
  return (
    <PaymentScreen
      // A request closes whatever covers the fields.
      key={form.openings}
      title={t('send.title')}
      form={form}
      moreOptions={(close) =>
        form.tab === 'address' &&
        form.payees.length === 1 && (
          <Row
            compact
            icon="add"
            title={t('send.addRecipient')}
            caption={t('send.addRecipientHint')}
            onPress={() => {
              close();
              form.addPayee();
            }}
          />
        )
      }
      action={
        <IconButton icon="scan" label={t('scan.title')} onPress={() => router.push(ROUTES.scan)} />
      }
    >
      {canFundLinks && (
        <Chips
          tabs
          label={t('send.title')}
          options={TABS.map((value) => ({ value, label: t(`send.tabs.${value}`) }))}
          value={form.tab}
          onChange={form.chooseTab}
        />
      )}
      {form.tab === 'address' ? (
        <Recipients form={form} />
      ) : (
        <Notice icon="link" message={t('send.linkHint')} />
      )}
    </PaymentScreen>
  );
}
