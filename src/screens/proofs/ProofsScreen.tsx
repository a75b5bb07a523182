import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/Chips/Chips';
import { Column } from '../../components/Layout/Layout';
import { Screen } from '../../components/Screen/Screen';
import { CheckProof } from './CheckProof';
import { SignMessage, VerifyMessage } from './Signatures';

const JOBS = [
  { value: 'check', Form: CheckProof },
  { value: 'sign', Form: SignMessage },
  { value: 'verify', Form: VerifyMessage },
] as const;

export function ProofsScreen() {
  const { t } = useTranslation();
  const [job, setJob] = useState<(typeof JOBS)[number]['value']>('check');
  return (
    <Screen title={t('proofs.title')}>
      <Chips
        tabs
        label={t('proofs.title')}
        options={JOBS.map(({ value }) => ({ value, label: t(`proofs.${value}`) }))}
        value={job}
        onChange={setJob}
      />
      {/* The others are only hidden, so that they keep what was typed. */}
      {JOBS.map(({ value, Form }) => (
        <Column key={value} style={value !== job && { display: 'none' }}>
          <Form />
        </Column>
      ))}
    </Screen>
  );
}
