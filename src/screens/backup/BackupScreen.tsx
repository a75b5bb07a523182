import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button/Button';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { selectLastBackup } from '../../store/backup/backupSlice';
import { type ImportOutcome, pickBackup } from '../../store/backup/importBackup';
import { makeBackup } from '../../store/backup/makeBackup';

export function BackupScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const madeAt = useAppSelector(selectLastBackup);
  const { run, busy, problem } = useAction();
  const [task, setTask] = useState<'make' | 'import'>();
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  const buttonFor = (own: typeof task, work: () => Promise<unknown>) => ({
    busy: busy && task === own,
    disabled: busy && task !== own,
    onPress() {
      setTask(own);
      setOutcome(null);
      void run(work);
    },
  });

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <>
          {problem && <ProblemNotice problem={problem} />}
          <Button
            icon="share"
            label={t('backup.make')}
            {...buttonFor('make', () => dispatch(makeBackup()))}
          />
          <Button
            variant="secondary"
            label={t('backup.import')}
            {...buttonFor('import', () => dispatch(pickBackup()).then(setOutcome))}
          />
        </>
      }
    >
      {outcome && <Imported {...outcome} />}
      <Text color="muted">{t('backup.holds')}</Text>
      <Text color="muted">{t('backup.sealed')}</Text>
      <DetailList>
        <Detail
          label={t('backup.last')}
          value={madeAt === null ? t('backup.never') : format.dateTime(madeAt)}
        />
      </DetailList>
    </Screen>
  );
}

function Imported({ madeAt, names, missing, unsettled }: ImportOutcome) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Notice
        tone="success"
        title={t('backup.imported', { date: format.dateTime(madeAt) })}
        message={t('backup.importedInto', { names: names.join(', ') })}
      />
      {missing > 0 && <Notice tone="warning" message={t('backup.missing', { number: missing })} />}
      {unsettled && <Notice tone="warning" icon="clock" message={t('backup.unsettled')} />}
    </>
  );
}
