import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { EmptyState } from '../EmptyState/EmptyState';

const CaptureBlocked = createContext(false);

/** Mounts its children only once capture is blocked, and keeps it blocked for as long as they live. */
export function SecretScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { status, retry } = useCaptureBlock();
  if (status === 'blocked') return <CaptureBlocked value>{children}</CaptureBlocked>;
  if (status === 'pending') return null;
  return (
    <View role="alert" style={{ flexGrow: 1, justifyContent: 'center' }}>
      <EmptyState
        icon="shield"
        title={t('secretScreen.title')}
        message={t('secretScreen.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

/** Every component that shows or takes a seed or a PIN calls this first. */
export function useSecretScreen(): void {
  if (!use(CaptureBlocked)) throw new Error('A seed or PIN component must be inside SecretScreen');
}
