import { useTranslation } from 'react-i18next';
import { CardGroup } from '../../components/Card/Card';
import { OptionPicker } from '../../components/OptionPicker/OptionPicker';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { MAX_RECIPIENTS } from '../../monero/chain';

const COUNTS = Array.from({ length: MAX_RECIPIENTS }, (_, position) => position + 1);

/** The rows that a transfer adds to Options. */
export function TransferOptions({ form }: { form: PaymentForm }) {
  const { t } = useTranslation();
  const { parts = 1, apart = false, payees } = form.values;
  return (
    <CardGroup>
      <OptionPicker
        icon="split"
        label={t('options.arrivesAs')}
        options={COUNTS.map((count) => ({ value: count, label: t('coins.count', { count }) }))}
        value={parts}
        onChange={(count) => form.change({ parts: count > 1 ? count : undefined })}
      />
      <SwitchRow
        icon="shield"
        title={t('options.apart')}
        caption={t('options.apartHint')}
        disabled={!payees[0].amount.isMax}
        value={apart && !!payees[0].amount.isMax}
        onChange={(value) => form.change({ apart: value })}
      />
    </CardGroup>
  );
}
