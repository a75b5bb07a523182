import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccountPicker } from '../../components/AccountPicker/AccountPicker';
import { PaymentScreen } from '../../components/PaymentScreen/PaymentScreen';
import { ROUTES } from '../../constants/routes';
import type { PaymentValues } from '../../hooks/payment/PaymentValues';
import { usePaymentForm } from '../../hooks/payment/usePaymentForm';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { selectAccounts, selectFundedAccounts } from '../../store/ledger/ledgerSelectors';
import { prepareTransfer } from '../../store/payments/prepareTransfer';
import { TransferOptions } from './TransferOptions';

export function AccountMoveScreen() {
  const { id } = useActiveWallet();
  const accounts = useAppSelector((state) => selectAccounts(state, id));
  if (accounts.length < 2) return <Redirect href={ROUTES.home} />;
  return <AccountMove key={id} walletId={id} accounts={accounts} />;
}

function AccountMove({ walletId, accounts }: { walletId: string; accounts: number[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [funded] = useAppSelector((state) => selectFundedAccounts(state, walletId));
  const sourceOf = ({ account }: PaymentValues) => account ?? funded?.account ?? 0;
  const targetsOf = (values: PaymentValues) => accounts.filter((it) => it !== sourceOf(values));
  const targetOf = (values: PaymentValues) =>
    targetsOf(values).find((it) => it === values.targetAccount) ?? targetsOf(values)[0];

  const form = usePaymentForm({
    walletId,
    sweeps: true,
    accountOf: sourceOf,
    prepare({ fields, values }) {
      const target = { targetWalletId: walletId, targetAccount: targetOf(values) };
      return dispatch(
        prepareTransfer({ ...fields, ...target, parts: values.parts, apart: values.apart }),
      );
    },
  });

  return (
    <PaymentScreen
      title={t('accounts.move')}
      form={form}
      moreOptions={() => <TransferOptions form={form} />}
    >
      <AccountPicker
        walletId={walletId}
        label={t('payment.fromAccount')}
        accounts={accounts}
        value={form.account}
        onChange={(account) => form.change({ account, coins: undefined })}
      />
      <AccountPicker
        walletId={walletId}
        label={t('accounts.into')}
        accounts={targetsOf(form.values)}
        value={targetOf(form.values)}
        onChange={(targetAccount) => form.change({ targetAccount })}
      />
    </PaymentScreen>
  );
}
