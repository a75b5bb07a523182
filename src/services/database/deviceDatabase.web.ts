import { askPreview } from '../preview/previewConnection.web';
import type { Database } from './Database';

export const deviceDatabase: Database = {
  run: (statements) => askPreview('sql', statements),
  setAside: () => askPreview('setDatabaseAside'),
};
