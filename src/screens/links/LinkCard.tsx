import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useAppDispatch } from '../../hooks/store';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { useLinkState } from '../../hooks/useLinkState';
import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import type { PaymentLink } from '../../monero/ledger/links';
import { reclaimLink, setReclaimWanted } from '../../store/links/reclaimLink';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconBadge } from '../../components/Icon/Icon';
import { Column, Inline } from '../../components/Layout/Layout';
import { LinkScan } from '../../components/LinkScan/LinkScan';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Text } from '../../components/Text/Text';

const LOOKS = {
  funding: { icon: 'link', color: 'warning' },
  ready: { icon: 'link', color: 'success' },
  claimed: { icon: 'check', color: 'muted' },
  reclaiming: { icon: 'undo', color: 'warning' },
  reclaimUnsure: { icon: 'alert', color: 'warning' },
  reclaimed: { icon: 'undo', color: 'muted' },
  unfunded: { icon: 'alert', color: 'muted' },
} as const;

const IN_DOUBT = { icon: 'clock', color: 'warning' } as const;

export function LinkCard({ link, onShare }: { link: PaymentLink; onShare: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const dispatch = useAppDispatch();
  const action = useReviewAction();
  const stateOf = useLinkState();
  const { id, txid, state, doubt, reclaimWanted } = link;
  const { icon, color } = doubt ? IN_DOUBT : LOOKS[state];
  const needed = UNLOCK_CONFIRMATIONS;
  const amount = mask(format.xmr(link.amount));
  const hasActions = state === 'funding' || state === 'ready' || state === 'reclaimUnsure';
  const isWaiting = reclaimWanted && (state === 'funding' || state === 'ready');

  function remark() {
    if (doubt) return t(doubt === 'checking' ? 'review.checking' : 'review.cancelRace');
    if (link.spentBy?.height === null) return t('links.unconfirmed');
    if (!isWaiting) return undefined;
    return state === 'ready' ? t('links.reclaimDue') : t('links.reclaimWaits', { needed });
  }

  return (
    <Card role="group" aria-label={link.memo || amount}>
      <Inline $gap="md">
        <IconBadge name={icon} color={color} />
        <Column $grow $gap="xs">
          <Inline $justify="space-between" $wrap $gap="xs">
            <Text variant="label">{amount}</Text>
            <Text variant="captionBold" color={color}>
              {stateOf(link)}
            </Text>
          </Inline>
          {link.memo !== '' && <Text variant="caption">{link.memo}</Text>}
          <Text variant="small" color="muted">
            {format.dateTime(link.createdAt)}
          </Text>
        </Column>
      </Inline>
      {remark() && (
        <Text variant="caption" color="muted">
          {remark()}
        </Text>
      )}
      {action.problem && <ProblemNotice problem={action.problem} />}
      {action.busy && state !== 'funding' && <LinkScan />}
      {doubt && (
        <Button
          compact
          variant="secondary"
          label={t('transaction.show')}
          onPress={() => router.push({ pathname: ROUTES.transaction, params: { txid } })}
        />
      )}
      {hasActions && !doubt && (
        <Inline $gap="sm" $justify="flex-end" $wrap>
          {isWaiting && (
            <Button
              compact
              variant="text"
              label={t('links.keep')}
              onPress={() => action.run(() => dispatch(setReclaimWanted(id, false)))}
            />
          )}
          <Button
            compact
            variant="secondary"
            label={t('links.reclaim')}
            disabled={reclaimWanted && state === 'funding'}
            busy={action.busy}
            onPress={() => action.run(() => dispatch(reclaimLink(id)))}
          />
          <Button
            compact
            label={t('common.share')}
            disabled={state !== 'ready' || reclaimWanted}
            onPress={onShare}
          />
        </Inline>
      )}
    </Card>
  );
}
