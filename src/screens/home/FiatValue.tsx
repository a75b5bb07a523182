import { useAmountMask } from '../../hooks/useAmountMask';
import { useFiat } from '../../hooks/useFiat';
import { useQuote } from '../../hooks/useQuote';
import { Column } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';

/** What a balance is worth, with the price's time unless it is live. Nothing with no price. */
export function FiatValue({ amount }: { amount: bigint }) {
  const worth = useFiat()(amount);
  const quote = useQuote();
  const mask = useAmountMask();
  if (!worth || !quote) return null;
  return (
    <Column $gap="none" $center>
      <Text color="muted">{mask(`≈ ${worth}`)}</Text>
      {!quote.isLive && (
        <Text variant="small" color="muted">
          {quote.asOf}
        </Text>
      )}
    </Column>
  );
}
