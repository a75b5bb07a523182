import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import {
  selectCurrentSubaddress,
  selectReceivingSubaddresses,
} from '../../store/receive/receiveSelectors';
import { newSubaddress } from '../../store/receive/subaddresses';
import { Button } from '../Button/Button';
import { IconButton } from '../IconButton/IconButton';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { Screen } from '../Screen/Screen';
import { Skeleton } from '../Skeleton/Skeleton';
import { Text } from '../Text/Text';
import { ReceivingAddress } from './ReceivingAddress';

export function ReceiveScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wallet = useActiveWallet();
  const { run, problem } = useAction();
  const picked = useLocalSearchParams<{ index?: string }>().index;
  const subaddress = useAppSelector(
    (state) =>
      selectReceivingSubaddresses(state, wallet.id).find(({ index }) => `${index}` === picked) ??
      selectCurrentSubaddress(state, wallet.id),
  );

  async function addSubaddress() {
    await dispatch(newSubaddress(wallet.id));
    if (picked) router.setParams({ index: '' });
  }

  return (
    <Screen
      title={t('receive.title')}
      leave="close"
      action={
        <IconButton
          icon="list"
          label={t('receive.subaddresses')}
          onPress={() => router.navigate(ROUTES.subaddresses)}
        />
      }
      footer={
        <>
          {problem && <ProblemNotice problem={problem} />}
          <Button
            variant="text"
            icon="add"
            label={t('receive.newSubaddress')}
            disabled={!subaddress}
            onPress={() => run(addSubaddress)}
          />
        </>
      }
    >
      <Text variant="caption" color="muted" align="center">
        {t('receive.into', { name: wallet.name })}
      </Text>
      {subaddress ? (
        <ReceivingAddress key={subaddress.address} {...subaddress} />
      ) : (
        <Skeleton height={320} />
      )}
    </Screen>
  );
}
