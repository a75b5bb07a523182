import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import shield from '../../assets/art/shield.svg';
import wallet from '../../assets/art/wallet.svg';
import { useSwing } from '../../hooks/useSwing';
import { Column } from '../../components/Layout/Layout';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { Text } from '../../components/Text/Text';

const ART = { wallet, shield };
const SMALLEST_ART = 96;
/** What the words and buttons need. The art gives way, so that a short phone shows them. */
const WORDS_HEIGHT = 470;

interface GradientScreenProps {
  art: keyof typeof ART;
  title: string;
  message?: string;
  /** The control at the top right. */
  action?: ReactNode;
  /** Buttons, of the variants `dark` and `onGradient`. */
  children?: ReactNode;
}

export function GradientScreen({ art, title, message, action, children }: GradientScreenProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const swing = useSwing(2400);
  const float = useAnimatedStyle(() => ({ transform: [{ translateY: swing.get() * -14 }] }));
  const Art = ART[art];
  const artSize = Math.min(
    width * 0.85,
    height * 0.4,
    Math.max(height - WORDS_HEIGHT, SMALLEST_ART),
  );
  return (
    // The gradient ends above the words, which need the darker colour for their contrast.
    <Ground role="main" colors={[colors.gradientTop, colors.fill]} locations={[0, 0.55]}>
      <SafeAreaView style={{ flex: 1 }}>
        <ScreenHeader right={action} />
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <Content>
            <Stage aria-hidden>
              <Animated.View style={float}>
                <Art width={artSize} height={artSize} />
              </Animated.View>
            </Stage>
            <Column $gap="sm">
              <Text variant="title" color="onFill" role="heading">
                {title}
              </Text>
              {!!message && <Text color="onFill">{message}</Text>}
            </Column>
            <Column $gap="sm">{children}</Column>
          </Content>
        </ScrollView>
      </SafeAreaView>
    </Ground>
  );
}

const Ground = styled(LinearGradient)`
  flex: 1;
`;

const Content = styled.View`
  flex-grow: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.content}px;
  align-self: center;
  gap: ${({ theme }) => theme.space.lg}px;
  padding: ${({ theme }) => theme.space.md}px ${({ theme }) => theme.space.lg}px;
`;

const Stage = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
`;
