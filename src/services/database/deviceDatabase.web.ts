import { runSql } from '../preview/previewConnection.web';
import type { Database } from './Database';

export const deviceDatabase: Database = { run: runSql };
