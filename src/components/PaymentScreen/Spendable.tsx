import { useTranslation } from 'react-i18next';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useCoins } from '../../hooks/useCoins';
import { useFormat } from '../../hooks/useFormat';
import { sumAtomic } from '../../monero/amount';
import { purseOf } from '../../monero/ledger/purse';
import { Text } from '../Text/Text';

/** What the form can draw on. One transaction spends from one account. */
export function Spendable({ form }: { form: PaymentForm }) {
  const { isMax } = form.values.payees[0].amount;
  if (form.values.coins) return <OfChosenCoins form={form} isMax={isMax} />;
  const funds = form.accounts
    .filter(({ account }) => account === (form.account ?? account))
    .map(({ unlocked }): bigint => unlocked);
  const richest = funds.reduce((most, amount) => (amount > most ? amount : most), 0n);
  return <Figure amount={isMax && form.sweeps ? sumAtomic(funds) : richest} isMax={isMax} />;
}

function OfChosenCoins({ form, isMax }: { form: PaymentForm; isMax?: boolean }) {
  const { value } = useCoins(form.walletId);
  if (!value) return null;
  const order = { account: form.account, coins: form.values.coins };
  const { spendable } = purseOf(value.view, value.coins, order);
  return <Figure amount={sumAtomic(spendable.map(({ amount }) => amount))} isMax={isMax} />;
}

function Figure({ amount, isMax }: { amount: bigint; isMax?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  return (
    <Text variant="caption" color="muted">
      {t(isMax ? 'payment.maxHint' : 'payment.spendable', { amount: mask(format.xmr(amount)) })}
    </Text>
  );
}
