import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useCounterparty } from '../../hooks/useCounterparty';
import { useFormat } from '../../hooks/useFormat';
import { parseDay, parsePeriod } from '../../store/statement/period';
import { exportStatement, type StatementOutcome } from '../../store/statement/exportStatement';
import { selectIsSynced } from '../../store/sync/syncSelectors';
import { problemOf } from '../../utils/problemOf';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { SyncBar } from '../../components/SyncBar/SyncBar';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';

export function StatementScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const walletId = useActiveWallet().id;
  const isSynced = useAppSelector((state) => selectIsSynced(state, walletId));
  const nameOf = useCounterparty();
  const [days, setDays] = useState({ first: '', last: '' });
  const [tried, setTried] = useState<{ days: typeof days; outcome?: StatementOutcome }>();
  const { run, busy, problem } = useAction();
  const isTried = tried?.days === days;
  const outcome = isTried ? tried.outcome : undefined;

  const share = () =>
    run(async () => {
      setTried({ days });
      const words = { decimalMark: format.decimalMark, nameOf };
      const period = parsePeriod(days.first, days.last);
      setTried({ days, outcome: await dispatch(exportStatement(walletId, period, words)) });
    });

  function dayField(end: keyof typeof days) {
    const fault = problemOf(() => parseDay(days[end]));
    const day = fault ? null : parseDay(days[end]);
    return (
      <TextField
        label={t(`statement.${end}`)}
        icon="calendar"
        keyboardType="numbers-and-punctuation"
        placeholder={t('common.optional')}
        value={days[end]}
        error={isTried && fault ? format.problem(fault) : undefined}
        hint={day === null ? t('statement.dayHint') : format.day(day)}
        onChangeText={(text) => setDays({ ...days, [end]: text })}
      />
    );
  }

  return (
    <Screen
      title={t('statement.title')}
      footer={<Button icon="share" label={t('statement.export')} busy={busy} onPress={share} />}
    >
      <Text color="muted">{t('statement.message')}</Text>
      {!isSynced && <SyncBar walletId={walletId} />}
      {dayField('first')}
      {dayField('last')}
      {isTried && problem && problem.code !== 'dayUnclear' && <ProblemNotice problem={problem} />}
      {outcome && (
        <Notice
          tone={outcome.unpriced > 0 ? 'warning' : 'success'}
          message={t('statement.rows', { rows: format.integer(outcome.rows) })}
        >
          {outcome.unpriced > 0 && (
            <Text variant="caption">
              {outcome.priceProblem && `${format.problem(outcome.priceProblem)}\n`}
              {t('statement.unpriced', { rows: format.integer(outcome.unpriced) })}
            </Text>
          )}
        </Notice>
      )}
    </Screen>
  );
}
