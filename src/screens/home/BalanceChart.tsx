import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { chartOf } from '../../monero/ledger/chart';
import { selectView } from '../../store/ledger/ledgerSelectors';
import { useFormat } from '../../hooks/useFormat';
import { Chart } from '../../components/Chart/Chart';
import { Section } from '../../components/Section/Section';

/** Draws nothing for a wallet that was never paid or cannot see its spends, or while the balance is hidden. */
export function BalanceChart({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isHidden = useAppSelector((state) => state.preferences.hideBalance);
  const view = useAppSelector((state) => selectView(state, walletId));
  const points = useMemo(
    () =>
      chartOf(view, view.facts.head.asOf ?? 0).map(({ time, balance }) => ({
        time,
        value: Number(balance),
        label: format.xmr(balance),
      })),
    [view, format],
  );
  if (isHidden || view.balance.unseen > 0n || points.length === 0) return null;
  return (
    <Section title={t('chart.balance')}>
      <Chart key={walletId} steps label={t('chart.balance')} points={points} height={96} />
    </Section>
  );
}
