import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { knownAmount } from '../../hooks/payment/AmountEntry';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { useFormat } from '../../hooks/useFormat';
import { atomicText, sumAtomic } from '../../monero/amount';
import { outputsOf } from '../../monero/ledger/purse';
import type { PaymentOutline } from '../../store/payments/quoteFees';
import { memoWithHandlers } from '../../utils/memoWithHandlers';
import { CardGroup } from '../Card/Card';
import { FeeLevels } from '../FeeLevels/FeeLevels';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

const OptionsRow = memoWithHandlers(Row);

export interface PaymentOptionsProps {
  form: PaymentForm;
  /** Further rows of the sheet, which is closed by the function that they are given. */
  moreOptions?: (close: () => void) => ReactNode;
}

/** One row, behind which stands all that a newcomer does not need. It names what was changed. */
export function PaymentOptions({
  form,
  moreOptions,
  onChooseCoins,
}: PaymentOptionsProps & { onChooseCoins: () => void }) {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const [sheet, setSheet] = useState<'options' | 'fees'>();
  const close = () => setSheet(undefined);
  const { walletId, values, payees, account } = form;
  const { level, coins, parts, apart } = values;
  const { isMax } = values.payees[0].amount;

  function outline(): PaymentOutline {
    const sum = sumAtomic(payees.flatMap(({ amount }) => knownAmount(amount, decimalMark) ?? []));
    return {
      ...{ walletId, account, coins },
      amount: isMax ? 'max' : sum > 0n ? atomicText(sum) : null,
      outputs: outputsOf({ recipients: payees, parts }),
      sweep: form.sweeps ? (apart ? 'apart' : 'together') : undefined,
    };
  }

  const levelName = level && t(`fees.level.${level}`);
  const coinCount = coins && t('coins.count', { count: coins.length });
  const changed = [
    levelName && `${t('fees.title')}: ${levelName}`,
    coinCount && `${t('options.chooseCoins')}: ${coinCount}`,
    parts && `${t('options.arrivesAs')}: ${t('coins.count', { count: parts })}`,
    isMax && apart && t('options.apart'),
  ];

  return (
    <>
      <OptionsRow
        compact
        chevron
        title={t('options.title')}
        caption={changed.filter(Boolean).join('\n')}
        onPress={() => setSheet('options')}
      />
      <Sheet open={sheet === 'options'} title={t('options.title')} onClose={close}>
        <CardGroup>
          <Row
            compact
            chevron
            icon="clock"
            title={t('fees.title')}
            value={levelName ?? t('options.automatic')}
            valueColor="muted"
            onPress={() => setSheet('fees')}
          />
          <Row
            compact
            chevron
            icon="coins"
            title={t('options.chooseCoins')}
            value={coinCount ?? t('options.automatic')}
            valueColor="muted"
            onPress={() => {
              close();
              onChooseCoins();
            }}
          />
          {moreOptions?.(close)}
        </CardGroup>
      </Sheet>
      {sheet === 'fees' && (
        <Sheet open title={t('fees.title')} onClose={close}>
          <FeeLevels
            outline={outline()}
            level={level}
            onChoose={(chosen) => {
              close();
              form.change({ level: chosen });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
