import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { goBack } from '../../utils/goBack';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title?: string;
  /** The control at the top left. */
  leave?: 'back' | 'close' | 'none';
  onLeave?: () => void;
  /** The control at the top right. */
  action?: ReactNode;
  /** Replaces the whole header. */
  header?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  title,
  leave = 'back',
  onLeave = goBack,
  action,
  header,
  footer,
  scroll = true,
  refreshControl,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  return (
    <Page role="main" behavior="padding">
      <Safe>
        {header ?? (
          <ScreenHeader
            left={
              leave !== 'none' && (
                <IconButton icon={leave} label={t(`common.${leave}`)} onPress={() => onLeave()} />
              )
            }
            right={action}
          >
            {!!title && (
              <Text variant="subheading" role="heading" align="center" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            )}
          </ScreenHeader>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={refreshControl}
          >
            <Content>{children}</Content>
          </ScrollView>
        ) : (
          <Content style={{ flex: 1, paddingBottom: 0 }}>{children}</Content>
        )}
        {footer && <Footer>{footer}</Footer>}
      </Safe>
    </Page>
  );
}

const Page = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Safe = styled(SafeAreaView)`
  flex: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.content}px;
  align-self: center;
`;

const Content = styled.View`
  flex-grow: 1;
  gap: ${({ theme }) => theme.space.md}px;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px ${theme.space.md}px`};
`;

const Footer = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px ${theme.space.md}px`};
`;
