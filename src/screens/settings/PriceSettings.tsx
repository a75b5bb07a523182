import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { chooseBackend } from '../../store/prices/chooseBackend';
import { selectPriceProblem } from '../../store/prices/priceSelectors';
import { Button } from '../../components/Button/Button';
import { CurrencyPicker } from './CurrencyPicker';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/Toast';

export function PriceSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { priceUrl } = useServices().config;
  const saved = useAppSelector((state) => state.prices.backendUrl ?? '');
  const fetchProblem = useAppSelector(selectPriceProblem);
  const [text, setText] = useState(saved);
  const { run, busy, problem } = useAction();

  const save = () =>
    run(async () => {
      setText((await dispatch(chooseBackend(text))) ?? '');
      showToast(t('priceSettings.saved'), 'success');
    });

  return (
    <Screen
      title={t('priceSettings.title')}
      footer={
        <Button label={t('common.save')} busy={busy} disabled={text === saved} onPress={save} />
      }
    >
      <CurrencyPicker />
      <TextField
        label={t('priceSettings.server')}
        placeholder="https://"
        hint={
          priceUrl
            ? t('priceSettings.emptyUsesDefault', { url: priceUrl })
            : t('priceSettings.emptyIsOff')
        }
        error={problem && format.problem(problem)}
        inputMode="url"
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      {fetchProblem && text === saved && (
        <Notice tone="warning" message={format.problem(fetchProblem)} />
      )}
      <Text variant="caption" color="muted">
        {t('priceSettings.privacy')}
      </Text>
    </Screen>
  );
}
