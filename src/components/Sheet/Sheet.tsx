import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, useId, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { useBackButton } from '../../hooks/useBackButton';
import { tint } from '../../styles/theme';
import { IconButton } from '../IconButton/IconButton';
import { Inert } from '../Inert/Inert';
import { Fill, Inline } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { OpenSheetsContext } from './SheetHost';

// A browser scrolls even hidden overflow to reach a focused field, which would lift the sheet.
const UNSCROLLABLE = Platform.select({ web: { overflow: 'clip' } as object });

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** False while work is under way that the user must see to its end. */
  dismissible?: boolean;
  /** Drawn at the `SheetHost`, so a form keeps its state in a component of its own in here. */
  children: ReactNode;
}

export function Sheet({ open, ...rest }: SheetProps) {
  return open ? (
    <Portal>
      <OpenSheet {...rest} />
    </Portal>
  ) : null;
}

/** Registers a sheet with its host, and tells whether a later one covers it. */
function useIsCovered(): boolean {
  const id = useId();
  const { ids, setIds } = use(OpenSheetsContext);
  useEffect(() => {
    Keyboard.dismiss();
    setIds((open) => [...open, id]);
    return () => setIds((open) => open.filter((other) => other !== id));
  }, [id, setIds]);
  return ids.slice(0, -1).includes(id);
}

function OpenSheet({ title, onClose, dismissible = true, children }: Omit<SheetProps, 'open'>) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const sheet = useRef<BottomSheet>(null);
  const dismiss = () => {
    if (dismissible) onClose();
  };
  useBackButton(dismiss);

  return (
    <Inert inert={isCovered} style={StyleSheet.absoluteFill}>
      <Scrim aria-hidden tabIndex={-1} onPress={dismiss} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, pointerEvents: 'box-none' }}>
        <Frame role="dialog" aria-modal aria-label={title} onAccessibilityEscape={dismiss}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            containerStyle={UNSCROLLABLE}
            topInset={insets.top + space.sm}
            enablePanDownToClose={dismissible}
            enableContentPanningGesture={false}
            animationConfigs={{ duration: 220 }}
            backgroundComponent={Ground}
            handleComponent={Handle}
            onClose={() => {
              onClose();
              // The owner may ask first, or refuse, and then the sheet must come back.
              sheet.current?.expand();
            }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Content $bottomInset={insets.bottom}>
                <Inline>
                  <Fill>
                    <Text
                      variant="subheading"
                      role="heading"
                      aria-level={2}
                      maxFontSizeMultiplier={1.4}
                    >
                      {title}
                    </Text>
                  </Fill>
                  <IconButton
                    icon="close"
                    color="muted"
                    label={t('common.close')}
                    disabled={!dismissible}
                    onPress={onClose}
                  />
                </Inline>
                {children}
              </Content>
            </BottomSheetScrollView>
          </BottomSheet>
        </Frame>
      </KeyboardAvoidingView>
    </Inert>
  );
}

function Ground() {
  return <Surface />;
}

function Handle() {
  return <Grip />;
}

const Scrim = styled(Pressable)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  opacity: 0.6;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Frame = styled.View.attrs({ pointerEvents: 'box-none' })`
  flex: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.content}px;
  align-self: center;
`;

const Surface = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border: 1px solid ${({ theme }) => tint(theme.colors.muted)};
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 12px 0 8px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.line};
`;

const Content = styled.View<{ $bottomInset: number }>`
  gap: ${({ theme }) => theme.space.md}px;
  padding: 0 ${({ theme }) => theme.space.md}px
    ${({ theme, $bottomInset }) => theme.space.md + $bottomInset}px;
`;
