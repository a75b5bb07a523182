import { useState } from 'react';
import { useRestoreForm } from './useRestoreForm';
import type { RestoredDraft } from '../../../store/restore/draftWallet';
import { FinishSetup } from '../FinishSetup';
import { AddressCheck } from './AddressCheck';
import { RestoreForm } from './RestoreForm';
import { ScanWallet } from './ScanWallet';

export function RestoreWallet() {
  const form = useRestoreForm();
  const [draft, setDraft] = useState<RestoredDraft | null>(null);
  const [scanning, setScanning] = useState(false);
  const [confirmed, setConfirmed] = useState(false);
  const [name, setName] = useState('');

  if (scanning) return <ScanWallet onText={form.takeText} onClose={() => setScanning(false)} />;
  if (!draft)
    return <RestoreForm form={form} onScan={() => setScanning(true)} onDerived={setDraft} />;
  if (confirmed)
    return <FinishSetup draft={draft} name={name} onBack={() => setConfirmed(false)} />;
  return (
    <AddressCheck
      draft={draft}
      name={name}
      onNameChange={setName}
      onConfirm={() => setConfirmed(true)}
      onBack={() => setDraft(null)}
    />
  );
}
