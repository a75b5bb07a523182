import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFiat } from '../../hooks/useFiat';
import { useFormat } from '../../hooks/useFormat';
import { FEE_LEVELS, type FeeLevel } from '../../monero/ledger/fees';
import { type LevelPrices, type PaymentOutline, priceLevels } from '../../store/payments/quoteFees';
import { Notice } from '../Notice/Notice';
import { OptionList } from '../OptionPicker/OptionPicker';
import { Text } from '../Text/Text';

interface FeeLevelsProps {
  outline: PaymentOutline;
  level?: FeeLevel;
  /** Offers only the levels above this one. */
  above?: FeeLevel;
  onChoose: (level: FeeLevel | undefined) => void;
}

/** The node is asked only once this is on screen. */
export function FeeLevels({ outline, level, above, onChoose }: FeeLevelsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const inFiat = useFiat();
  const dispatch = useAppDispatch();
  const { run, problem } = useAction();
  const [prices, setPrices] = useState<LevelPrices>();
  const ask = () => void run(async () => setPrices(await dispatch(priceLevels(outline))));
  const askOnce = useEffectEvent(ask);
  useEffect(() => askOnce(), []);

  function captionOf(wanted: FeeLevel) {
    const price = prices?.levels.find((it) => it.level === wanted);
    if (!prices) return problem ? undefined : t('common.loading');
    if (!price) return t('fees.tooHigh');
    const worth = inFiat(price.fee);
    const fee = `≈ ${format.xmr(price.fee)}${worth ? ` (${worth})` : ''}`;
    if (price.waitSeconds === null) return fee;
    return `${fee}\n${t('fees.wait', { duration: format.duration(price.waitSeconds) })}`;
  }

  const automatic =
    prices && t('fees.automaticNow', { level: t(`fees.level.${prices.automaticLevel}`) });
  return (
    <>
      {problem && (
        <Notice
          tone="warning"
          message={format.problem(problem)}
          action={{ label: t('common.retry'), onPress: ask }}
        />
      )}
      <OptionList<FeeLevel | 0>
        label={t('fees.title')}
        options={[
          { value: 0 as const, label: t('options.automatic'), caption: automatic },
          ...FEE_LEVELS.map((value) => ({
            value,
            label: t(`fees.level.${value}`),
            caption: captionOf(value),
          })),
        ].filter(({ value }) => !above || value > above)}
        value={level ?? 0}
        onChange={(chosen) => onChoose(chosen || undefined)}
      />
      <Text variant="caption" color="muted">
        {t('fees.hint')}
      </Text>
    </>
  );
}
