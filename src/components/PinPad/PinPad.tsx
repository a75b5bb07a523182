import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { PIN_LENGTH } from '../../services/pin/PinGuard';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Inline } from '../Layout/Layout';
import { useSecretScreen } from '../SecretScreen/SecretScreen';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useIsShortScreen } from './useIsShortScreen';
import { useKeyOrder } from './useKeyOrder';

/** Places in the order of the keys. The last row has place 9 alone. */
const ROWS = [0, 3, 6].map((first) => [first, first + 1, first + 2]);

interface PinPadProps {
  /** The pad takes no digits until this settles, and then starts empty. */
  onPin: (pin: string) => Promise<void> | void;
  error?: string;
  disabled?: boolean;
  /** The key at the bottom left. */
  extraKey?: { icon: IconName; label: string; onPress: () => void };
}

/** Keys of our own, so that no keyboard app sees the PIN. */
export function PinPad({ onPin, error, disabled, extraKey }: PinPadProps) {
  useSecretScreen();
  const { t } = useTranslation();
  const size = useIsShortScreen() ? 56 : 72;
  // Quick taps can come before a render, so the digits are not state.
  const digits = useRef('');
  const [entered, setEntered] = useState(0);
  const { order, reshuffle } = useKeyOrder();
  const closed = disabled || !order || entered === PIN_LENGTH;

  function show(next: string) {
    digits.current = next;
    setEntered(next.length);
  }

  async function add(digit: string) {
    if (digits.current.length === PIN_LENGTH) return;
    show(digits.current + digit);
    if (digits.current.length < PIN_LENGTH) return;
    try {
      await onPin(digits.current);
    } finally {
      show('');
      reshuffle();
    }
  }

  function digitKey(place: number): ReactNode {
    const digit = order?.[place] ?? '';
    return (
      <Key key={place} $size={size} $filled disabled={closed} onPress={() => add(digit)}>
        <Text variant="heading">{digit}</Text>
      </Key>
    );
  }

  return (
    <Column $center $gap="sm">
      <Inline
        $gap="md"
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('pin.entered', { entered, length: PIN_LENGTH })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <Dot key={place} $filled={place < entered} />
        ))}
      </Inline>
      <Message>
        {!!error && (
          <Text role="alert" variant="caption" color="danger" align="center">
            {error}
          </Text>
        )}
      </Message>
      <Keys>
        {ROWS.map((row) => (
          <Inline key={row[0]} $gap="lg">
            {row.map(digitKey)}
          </Inline>
        ))}
        <Inline $gap="lg" $justify="flex-end">
          {extraKey && (
            <Key $size={size} aria-label={extraKey.label} onPress={() => extraKey.onPress()}>
              <Icon name={extraKey.icon} size={32} />
            </Key>
          )}
          {digitKey(9)}
          <Key
            $size={size}
            aria-label={t('pin.backspace')}
            disabled={closed || entered === 0}
            onPress={() => show(digits.current.slice(0, -1))}
          >
            <Icon name="backspace" size={28} color="text" />
          </Key>
        </Inline>
      </Keys>
    </Column>
  );
}

const Dot = styled.View<{ $filled: boolean }>`
  width: 16px;
  height: 16px;
  border-radius: 8px;
  border-width: 2px;
  border-color: ${({ theme, $filled }) => ($filled ? theme.colors.primary : theme.colors.muted)};
  background-color: ${({ theme, $filled }) => ($filled ? theme.colors.primary : 'transparent')};
`;

// Holds its room, so that an error never moves a key under the thumb.
const Message = styled.View`
  min-height: 40px;
  justify-content: center;
`;

const Keys = styled.View`
  gap: 12px;
`;

const Key = styled(Touchable)<{ $size: number; $filled?: boolean }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $filled }) => ($filled ? theme.colors.card : 'transparent')};
`;
