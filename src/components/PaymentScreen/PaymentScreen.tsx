import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormat } from '../../hooks/useFormat';
import { goBack } from '../../utils/goBack';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { OptionPicker } from '../OptionPicker/OptionPicker';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { Screen } from '../Screen/Screen';
import { SyncBar } from '../SyncBar/SyncBar';
import { Text } from '../Text/Text';
import { TextField } from '../TextField/TextField';
import { WalletNotices } from '../WalletNotices/WalletNotices';
import { AmountField } from './AmountField';

interface PaymentScreenProps {
  title: string;
  form: PaymentForm;
  action?: ReactNode;
  /** Says where the money goes. */
  children: ReactNode;
}

/** The frame of Send and Transfer: the wait for sync, the amount, the memo and Continue. */
export function PaymentScreen({ title, form, action, children }: PaymentScreenProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = () => (form.isDirty ? setIsLeaving(true) : goBack());
  useBackButton(leave, useIsFocused());

  return (
    <Screen
      title={title}
      leave="close"
      onLeave={leave}
      action={action}
      footer={
        <>
          {form.problem && <ProblemNotice problem={form.problem} />}
          <Button
            label={t('common.continue')}
            disabled={!form.isSynced}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <WalletNotices walletId={form.walletId} />
      {!form.isSynced && (
        <Card>
          <Text variant="caption">{t('payment.waitsForSync')}</Text>
          <SyncBar walletId={form.walletId} />
        </Card>
      )}
      {children}
      {form.accounts.length > 1 && (
        <OptionPicker
          icon="list"
          label={t('payment.fromAccount')}
          options={form.accounts.map(({ account, total }) => ({
            value: account,
            label: t('payment.account', { account }),
            caption: mask(format.xmr(total)),
          }))}
          value={form.account?.account}
          onChange={(account) => form.change({ account })}
        />
      )}
      <AmountField form={form} />
      <TextField
        label={t('payment.memo')}
        hint={t('payment.memoHint')}
        placeholder={t('common.optional')}
        autoCapitalize="sentences"
        value={form.values.memo}
        error={form.errorOf('memo')}
        onChangeText={(memo) => form.change({ memo })}
      />
      <ConfirmDialog
        danger
        open={isLeaving}
        title={t('payment.discardTitle')}
        message={t('payment.discardMessage')}
        confirmLabel={t('payment.discard')}
        cancelLabel={t('payment.keepEditing')}
        onConfirm={() => {
          setIsLeaving(false);
          goBack();
        }}
        onCancel={() => setIsLeaving(false)}
      />
    </Screen>
  );
}
