import { useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Problem } from '../../monero/WalletError';
import { withoutLeaving } from '../../store/security/leaving';
import { selectKeysOpen } from '../../store/security/securitySelectors';
import { goBack } from '../../utils/goBack';
import { problemOf } from '../../utils/problemOf';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { Viewfinder } from './Viewfinder';

export function ScanScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [problem, setProblem] = useState<Problem>();
  // The camera is off behind the lock.
  const isInUse = useAppSelector(selectKeysOpen);
  const isFocused = useIsFocused();
  const isUnasked = permission?.status === 'undetermined';

  useEffect(() => {
    if (isUnasked) void dispatch(withoutLeaving(requestPermission()));
  }, [dispatch, isUnasked, requestPermission]);
  // The user may come back from the phone's settings.
  useEffect(() => {
    if (isInUse) void readPermission();
  }, [isInUse, readPermission]);

  return (
    <Screen title={t('scan.title')} leave="close">
      {permission?.granted && (
        <>
          {isInUse && isFocused && (
            <Viewfinder onText={(text) => setProblem(problemOf(() => openLink(text, goBack)))} />
          )}
          {problem ? (
            <ProblemNotice problem={problem} />
          ) : (
            <Text color="muted" align="center">
              {t('scan.hint')}
            </Text>
          )}
        </>
      )}
      {permission?.status === 'denied' && (
        <EmptyState
          icon="camera"
          title={t('scan.deniedTitle')}
          message={t('scan.denied')}
          action={{ label: t('scan.openSettings'), onPress: () => void Linking.openSettings?.() }}
        />
      )}
    </Screen>
  );
}
