import { importBackup } from '../../src/store/backup/importBackup';
import { makeBackup } from '../../src/store/backup/makeBackup';
import { readLedger } from '../../src/store/ledger/changeLedger';
import type { HeadlessApp } from './openHeadlessApp';

export function backupVerbs({ dispatch, services, approve }: HeadlessApp) {
  return {
    /** Gives the PIN, and resolves to the bytes that reach the share sheet. */
    async backUp(): Promise<Uint8Array> {
      const isMade = await approve(dispatch(makeBackup()));
      if (!isMade || !services.files.shared) throw new Error('No backup was made');
      return services.files.shared.bytes;
    },
    /** By transaction id, also those whose transactions the scan has yet to find. */
    async memos(id: string) {
      const notes = await dispatch(readLedger(id, (_view, records) => records.readAllNotes()));
      return new Map(notes.map(([txid, { memo }]) => [txid, memo]));
    },
    importBackup: (bytes: Uint8Array) => dispatch(importBackup(bytes)),
  };
}
