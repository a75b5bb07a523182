import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useAccountName } from '../../hooks/useAccountName';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { describeFunds } from '../../i18n/describeFunds';
import { selectBalance } from '../../store/ledger/ledgerSelectors';
import { type Option, OptionPicker } from '../OptionPicker/OptionPicker';

const AUTOMATIC = -1;

interface AccountPickerProps {
  walletId: string;
  label: string;
  accounts: readonly number[];
  value: number | undefined;
  onChange: (account: number | undefined) => void;
  /** Lets the user leave the choice to the app. */
  optional?: boolean;
  /** For a screen that others look at. */
  withoutBalances?: boolean;
}

export function AccountPicker(props: AccountPickerProps) {
  const { walletId, label, accounts, value, onChange, optional, withoutBalances } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const nameOf = useAccountName(walletId);
  const balance = useAppSelector((state) => selectBalance(state, walletId));
  const options = accounts.map((account): Option<number> => {
    const total = balance.accounts.find((it) => it.account === account)?.total ?? 0n;
    const caption = withoutBalances ? undefined : describeFunds(mask(format.xmr(total)), balance);
    return { value: account, label: nameOf(account), caption };
  });
  return (
    <OptionPicker
      icon="list"
      label={label}
      options={
        optional ? [{ value: AUTOMATIC, label: t('options.automatic') }, ...options] : options
      }
      value={value ?? AUTOMATIC}
      onChange={(chosen) => onChange(chosen === AUTOMATIC ? undefined : chosen)}
    />
  );
}
