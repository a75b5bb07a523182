import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/store';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormat } from '../../hooks/useFormat';
import { type Problem, toProblem } from '../../monero/WalletError';
import { eraseApp } from '../../store/startApp';
import { Button } from '../../components/Button/Button';
import { CardGroup } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';

export function EraseScreen({ reason, onBack }: { reason: string; onBack: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [hasSeeds, setHasSeeds] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  useBackButton(onBack);

  async function erase() {
    setBusy(true);
    await dispatch(eraseApp()).catch((error) => setProblem(toProblem(error)));
    setBusy(false);
  }

  return (
    <Screen
      title={t('erase.title')}
      onLeave={onBack}
      footer={
        <Button
          variant="danger"
          label={t('erase.confirm')}
          disabled={!hasSeeds}
          busy={busy}
          onPress={erase}
        />
      }
    >
      <Text>{reason}</Text>
      <Notice tone="warning" message={t('erase.warning')} />
      <CardGroup>
        <SwitchRow title={t('erase.haveSeeds')} value={hasSeeds} onChange={setHasSeeds} />
      </CardGroup>
      {problem && <Notice tone="danger" message={format.problem(problem)} />}
    </Screen>
  );
}
