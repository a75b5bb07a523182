import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../components/Icon/Icon';
import { Inline } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { sumAtomic } from '../../monero/amount';
import { minutesUntil } from '../../monero/chain';
import type { Balance } from '../../monero/ledger/balance';
import { selectBalance, selectHead } from '../../store/ledger/ledgerSelectors';

/** Of each kind. The last line then sums up all the later parts. */
const MOST_LINES = 3;

function fewLines<Part extends { amount: bigint }>(
  parts: readonly Part[],
  most = MOST_LINES,
): Part[] {
  const later = parts.slice(most - 1);
  const last = later.at(-1);
  const amount = sumAtomic(later.map((part) => part.amount));
  return [...parts.slice(0, most - 1), ...(last ? [{ ...last, amount }] : [])];
}

const lockLines = (parts: Balance['timeLocked']) => [
  ...fewLines(parts.filter(({ until }) => until !== null)),
  ...fewLines(
    parts.filter(({ until }) => until === null),
    1,
  ),
];

/** What cannot be spent now, and why. The soonest leads. */
export function BalanceParts({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const balance = useAppSelector((state) => selectBalance(state, walletId));
  const chainHeight = useAppSelector((state) => selectHead(state, walletId).height);
  const xmr = (amount: bigint) => mask(format.xmr(amount));

  const lines: [IconName, string][] = fewLines(balance.unlocking).map(({ amount, height }) => {
    const duration = format.duration(minutesUntil(height, chainHeight) * 60);
    return ['lock', t('home.lockedFor', { amount: xmr(amount), duration })];
  });
  if (balance.held > 0n) lines.push(['clock', t('home.held', { amount: xmr(balance.held) })]);
  if (balance.frozen > 0n) lines.push(['snow', t('home.frozen', { amount: xmr(balance.frozen) })]);

  const lockedOnItsWay = balance.timeLocked.filter(({ isMined }) => !isMined);
  const incoming = balance.incoming - sumAtomic(lockedOnItsWay.map(({ amount }) => amount));
  if (incoming > 0n) lines.push(['receive', t('home.incoming', { amount: xmr(incoming) })]);

  const mined = balance.timeLocked.filter(({ isMined }) => isMined);
  for (const { amount, until } of lockLines(mined)) {
    const values = { amount: xmr(amount), date: format.moment(until ?? 0) };
    lines.push(['alert', t(until === null ? 'home.lockedForEver' : 'home.lockedUntil', values)]);
  }
  for (const { amount, until } of lockLines(lockedOnItsWay)) {
    const values = { amount: xmr(amount), date: format.moment(until ?? 0) };
    const key = until === null ? 'home.incomingLockedForEver' : 'home.incomingLockedUntil';
    lines.push(['alert', t(key, values)]);
  }

  return lines.map(([icon, text], position) => (
    <Inline key={position} $gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} size={16} color="warning" />
      <Text variant="caption" color="muted" align="center">
        {text}
      </Text>
    </Inline>
  ));
}
