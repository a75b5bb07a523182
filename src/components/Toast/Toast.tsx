import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { Icon } from '../Icon/Icon';
import { TONES, type Tone } from '../Notice/Notice';
import { Text } from '../Text/Text';

const MILLISECONDS_PER_CHARACTER = 60;

export function showToast(message: string, tone: Tone = 'success'): void {
  const visibilityTime = 2000 + message.length * MILLISECONDS_PER_CHARACTER;
  ToastMessage.show({ text1: message, props: TONES[tone], visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

const config: ToastConfig = {
  notice: ({ text1, props, isVisible, hide }) =>
    isVisible && (
      <Bubble role="status" onTouchEnd={() => hide()}>
        <Icon name={props.icon} size={20} color={props.color} />
        <Text variant="captionBold">{text1}</Text>
      </Bubble>
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <ToastMessage config={config} type="notice" topOffset={insets.top + 6} />;
}

// Narrow enough to leave the header's buttons free.
const Bubble = styled.View`
  flex-direction: row;
  align-items: center;
  margin: 0 56px;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px ${({ theme }) => theme.space.md}px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: ${({ theme }) => theme.radii.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
