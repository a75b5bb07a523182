import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { CardGroup } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { TextSheet } from '../../components/TextSheet/TextSheet';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAccountName } from '../../hooks/useAccountName';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { describeFunds } from '../../i18n/describeFunds';
import { nameAccount } from '../../store/ledger/editChoices';
import { selectAccounts, selectView } from '../../store/ledger/ledgerSelectors';

export function AccountsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const dispatch = useAppDispatch();
  const walletId = useActiveWallet().id;
  const nameOf = useAccountName(walletId);
  const accounts = useAppSelector((state) => selectAccounts(state, walletId));
  const { balance, facts } = useAppSelector((state) => selectView(state, walletId));
  const [edited, setEdited] = useState<number>();
  const totalOf = (account: number) => balance.accounts.find((it) => it.account === account)?.total;

  return (
    <Screen
      title={t('accounts.title')}
      footer={
        <Button label={t('accounts.move')} onPress={() => router.navigate(ROUTES.accountMove)} />
      }
    >
      <Text variant="caption" color="muted">
        {t('accounts.intro')}
      </Text>
      <CardGroup>
        {accounts.map((account) => (
          <Row
            key={account}
            icon="list"
            title={nameOf(account)}
            caption={describeFunds(mask(format.xmr(totalOf(account) ?? 0n)), balance)}
            action={
              <>
                <IconButton
                  icon="receive"
                  label={t('accounts.receive', { name: nameOf(account) })}
                  onPress={() => router.navigate({ pathname: ROUTES.receive, params: { account } })}
                />
                <IconButton
                  icon="edit"
                  label={t('accounts.rename', { name: nameOf(account) })}
                  onPress={() => setEdited(account)}
                />
              </>
            }
          />
        ))}
      </CardGroup>
      {edited !== undefined && (
        <TextSheet
          open
          title={t('payment.account', { account: edited })}
          label={t('contacts.name')}
          hint={t('payment.memoHint')}
          initialText={facts.choices.accountNames[edited]?.value ?? ''}
          onSave={(text) => dispatch(nameAccount(walletId, edited, text))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Screen>
  );
}
