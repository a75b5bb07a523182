import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { selectContacts } from '../../store/contacts/contactsSlice';
import {
  type CsvOutcome,
  exportContacts,
  importContacts,
} from '../../store/contacts/importContacts';

/** The others show once these are mended. */
const LISTED_REFUSALS = 5;

/** The sheet that imports and exports, and in the page what came of it. */
export function ContactFiles({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasContacts = useAppSelector((state) => selectContacts(state).length > 0);
  const { run, busy, problem } = useAction();
  const [outcome, setOutcome] = useState<CsvOutcome | null>(null);
  function start(work: () => Promise<unknown>) {
    setOutcome(null);
    void run(() => work().finally(onClose));
  }

  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      {outcome && <Outcome {...outcome} onClose={() => setOutcome(null)} />}
      <Sheet open={open} title={t('contacts.files')} onClose={onClose}>
        <CardGroup>
          <Row
            icon="document"
            title={t('contacts.import')}
            caption={t('contacts.importHint')}
            disabled={busy}
            onPress={() => start(() => dispatch(importContacts()).then(setOutcome))}
          />
          <Row
            icon="share"
            title={t('contacts.export')}
            caption={t('contacts.exportHint')}
            disabled={busy || !hasContacts}
            onPress={() => start(() => dispatch(exportContacts()))}
          />
        </CardGroup>
      </Sheet>
    </>
  );
}

function Outcome({ added, known, refused, onClose }: CsvOutcome & { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = [
    t('contacts.added', { number: format.integer(added) }),
    known > 0 && t('contacts.known', { number: format.integer(known) }),
    refused.length > 0 && t('contacts.refused', { number: format.integer(refused.length) }),
    ...refused
      .slice(0, LISTED_REFUSALS)
      .map(({ entry: { line }, problem }) =>
        t('contacts.refusedLine', { line, cause: format.problem(problem) }),
      ),
  ];
  return (
    <Notice
      tone={refused.length > 0 ? 'warning' : 'success'}
      message={lines.filter(Boolean).join('\n')}
      action={{ label: t('common.close'), onPress: onClose }}
    />
  );
}
