import { useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { Problem } from '../../monero/WalletError';
import { withoutLeaving } from '../../store/security/leaving';
import { selectInUse } from '../../store/security/securitySelectors';
import { problemOf } from '../../utils/problemOf';
import { EmptyState } from '../EmptyState/EmptyState';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { Text } from '../Text/Text';
import { Viewfinder } from './Viewfinder';

interface QrCameraProps {
  hint: string;
  /** What it throws is shown, and the camera goes on looking. */
  onText: (text: string) => void;
}

export function QrCamera({ hint, onText }: QrCameraProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [problem, setProblem] = useState<Problem>();
  // The camera is off behind the lock.
  const isInUse = useAppSelector(selectInUse);
  const isFocused = useIsFocused();
  const isUnasked = permission?.status === 'undetermined';

  useEffect(() => {
    if (isUnasked) void dispatch(withoutLeaving(requestPermission()));
  }, [dispatch, isUnasked, requestPermission]);
  // The user may come back from the phone's settings.
  useEffect(() => {
    if (isInUse) void readPermission();
  }, [isInUse, readPermission]);

  if (permission?.status === 'denied') {
    return (
      <EmptyState
        icon="camera"
        title={t('scan.deniedTitle')}
        message={t('scan.denied')}
        action={{ label: t('scan.openSettings'), onPress: () => void Linking.openSettings?.() }}
      />
    );
  }
  if (!permission?.granted) return null;
  return (
    <>
      {isInUse && isFocused && (
        <Viewfinder onText={(text) => setProblem(problemOf(() => onText(text)))} />
      )}
      {problem ? (
        <ProblemNotice problem={problem} />
      ) : (
        <Text color="muted" align="center">
          {hint}
        </Text>
      )}
    </>
  );
}
