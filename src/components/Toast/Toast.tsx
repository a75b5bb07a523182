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
  ToastMessage.show({ type: 'notice', text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

const config: ToastConfig = {
  notice: ({ text1, props, isVisible }) => {
    const { icon, color } = TONES[props.tone as Tone];
    return (
      isVisible && (
        <Bubble role="status">
          <Icon name={icon} size={20} color={color} />
          <Text variant="captionBold">{text1}</Text>
        </Bubble>
      )
    );
  },
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <ToastMessage config={config} type="notice" topOffset={insets.top + 56} />;
}

const Bubble = styled.View`
  flex-direction: row;
  align-items: center;
  max-width: 92%;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px ${({ theme }) => theme.space.md}px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: ${({ theme }) => theme.radii.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
