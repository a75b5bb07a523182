import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { CURRENCIES } from '../../monero/price';
import { selectCurrency } from '../../store/prices/priceSelectors';
import { currencyChosen } from '../../store/prices/pricesSlice';
import { OptionPicker } from '../../components/OptionPicker/OptionPicker';

const OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

export function CurrencyPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OptionPicker
      icon="currency"
      label={t('priceSettings.currency')}
      options={OPTIONS}
      value={useAppSelector(selectCurrency)}
      onChange={(currency) => dispatch(currencyChosen(currency))}
    />
  );
}
