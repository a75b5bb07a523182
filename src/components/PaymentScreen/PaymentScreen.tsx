import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../hooks/useBackButton';
import { goBack } from '../../utils/goBack';
import { AccountPicker } from '../AccountPicker/AccountPicker';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { Column } from '../Layout/Layout';
import { PreparingNote } from '../PreparingNote/PreparingNote';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { ProseField } from '../ProseField/ProseField';
import { Screen } from '../Screen/Screen';
import { SyncBar } from '../SyncBar/SyncBar';
import { Text } from '../Text/Text';
import { WalletNotices } from '../WalletNotices/WalletNotices';
import { AmountField } from './AmountField';
import { CoinChooser } from './CoinChooser';
import { FundsHelp } from './FundsHelp';
import { PaymentOptions, type PaymentOptionsProps } from './PaymentOptions';
import { Spendable } from './Spendable';

interface PaymentScreenProps extends PaymentOptionsProps {
  title: string;
  action?: ReactNode;
  /** Says where the money goes, and with several recipients how much to each. */
  children: ReactNode;
}

/** The frame of Send and Transfer: the wait for sync, the amount, the memo, Options and Continue. */
export function PaymentScreen({ title, form, action, moreOptions, children }: PaymentScreenProps) {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = () => (form.isDirty ? setIsLeaving(true) : goBack());
  const [isChoosing, setIsChoosing] = useState(false);
  useBackButton(leave, useIsFocused() && !isChoosing);

  if (isChoosing) {
    return (
      <CoinChooser
        walletId={form.walletId}
        account={form.account}
        chosen={form.values.coins}
        onDone={(coins) => {
          setIsChoosing(false);
          form.change({ coins });
        }}
      />
    );
  }

  return (
    <Screen
      title={title}
      leave="close"
      onLeave={leave}
      action={action}
      footer={
        <>
          {form.problem && <ProblemNotice problem={form.problem} />}
          <PreparingNote />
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
      {form.mayChooseAccount && (
        <AccountPicker
          optional
          walletId={form.walletId}
          label={t('payment.fromAccount')}
          accounts={form.accounts.map(({ account }) => account)}
          value={form.account}
          onChange={(account) => form.change({ account, coins: undefined })}
        />
      )}
      <Column $gap="xs">
        {form.payees.length === 1 && <AmountField form={form} />}
        <Spendable form={form} />
        <FundsHelp form={form} />
      </Column>
      <ProseField
        label={t('payment.memo')}
        hint={t('payment.memoHint')}
        placeholder={t('common.optional')}
        value={form.values.memo}
        error={form.errorOf('memo')}
        onChangeText={(memo) => form.change({ memo })}
      />
      <PaymentOptions
        form={form}
        moreOptions={moreOptions}
        onChooseCoins={() => setIsChoosing(true)}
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
