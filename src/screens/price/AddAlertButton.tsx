import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useQuote } from '../../hooks/useQuote';
import { addAlert } from '../../store/prices/addAlert';
import { selectCurrency } from '../../store/prices/priceSelectors';
import type { PriceAlert } from '../../store/prices/pricesSlice';
import { Button } from '../../components/Button/Button';
import { Chips } from '../../components/Chips/Chips';
import { Sheet } from '../../components/Sheet/Sheet';
import { TextField } from '../../components/TextField/TextField';

const DIRECTIONS = ['above', 'below'] as const;

export function AddAlertButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button icon="add" label={t('alerts.add')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('alerts.add')} onClose={close}>
        <AlertForm onDone={close} />
      </Sheet>
    </>
  );
}

function AlertForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const quote = useQuote();
  const [direction, setDirection] = useState<PriceAlert['direction']>('above');
  const [target, setTarget] = useState('');
  const { run, busy, problem } = useAction();
  const save = () =>
    run(() => dispatch(addAlert(direction, target, format.decimalMark)).then(onDone));
  return (
    <>
      <Chips
        label={t('alerts.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`alerts.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <TextField
        label={t('alerts.target', { currency })}
        hint={quote?.isLive ? t('alerts.now', { price: quote.price }) : undefined}
        error={problem && format.problem(problem)}
        inputMode="decimal"
        enterKeyHint="done"
        value={target}
        onChangeText={setTarget}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
}
