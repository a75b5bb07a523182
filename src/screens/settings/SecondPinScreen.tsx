import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectSecondSet } from '../../store/security/pinSetsSlice';
import {
  beginSecondPin,
  beginSecondPinChange,
  markForSecondPin,
  removeSecondPin,
} from '../../store/security/secondPin';
import { selectWallets } from '../../store/wallets/walletSelectors';
import { Button } from '../../components/Button/Button';
import { CardGroup } from '../../components/Card/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { Section } from '../../components/Section/Section';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import { PinChoice, usePinChoice } from './PinChoice';

export function SecondPinScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wallets = useAppSelector(selectWallets);
  const second = useAppSelector(selectSecondSet);
  const choice = usePinChoice();
  const { run, problem } = useAction();
  const [draft, setDraft] = useState<string[]>([]);
  const [isRemoving, setIsRemoving] = useState(false);
  const marked = second?.walletIds ?? draft;

  if (choice.setPin) {
    const words = { title: t('secondPin.title'), hint: t('secondPin.chooseHint') };
    return <PinChoice choice={choice} {...words} done={t('secondPin.saved')} />;
  }

  function mark(walletId: string, isShown: boolean) {
    const others = marked.filter((id) => id !== walletId);
    if (!second) setDraft(isShown ? [...others, walletId] : others);
    else if (others.length === 0) setIsRemoving(true);
    else void run(() => dispatch(markForSecondPin(walletId, isShown)));
  }

  function remove() {
    setIsRemoving(false);
    setDraft([]);
    void run(() => dispatch(removeSecondPin()));
  }

  return (
    <Screen
      title={t('secondPin.title')}
      footer={
        !second && (
          <Button
            label={t('secondPin.choose')}
            disabled={draft.length === 0}
            onPress={() => void run(() => choice.begin(beginSecondPin(draft)))}
          />
        )
      }
    >
      <Text>{t('secondPin.about')}</Text>
      {problem && <ProblemNotice problem={problem} />}
      <Section title={t('secondPin.wallets')}>
        <CardGroup>
          {wallets.map(({ id, name }) => (
            <SwitchRow
              key={id}
              icon="wallet"
              title={name}
              value={marked.includes(id)}
              onChange={(isShown) => mark(id, isShown)}
            />
          ))}
        </CardGroup>
      </Section>
      {second && (
        <CardGroup>
          <Row
            compact
            chevron
            icon="key"
            title={t('secondPin.change')}
            onPress={() => void run(() => choice.begin(beginSecondPinChange()))}
          />
          <Row
            compact
            icon="trash"
            iconColor="danger"
            title={t('secondPin.remove')}
            onPress={() => setIsRemoving(true)}
          />
        </CardGroup>
      )}
      <Text variant="caption" color="muted">
        {t('secondPin.rules')}
      </Text>
      <ConfirmDialog
        danger
        open={isRemoving}
        title={t('secondPin.remove')}
        message={t('secondPin.removeMessage')}
        confirmLabel={t('common.confirm')}
        onConfirm={remove}
        onCancel={() => setIsRemoving(false)}
      />
    </Screen>
  );
}
