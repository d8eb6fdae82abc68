import { mkdir } from '@dr.pogodin/react-native-fs';
import { IOS_LIBRARY_PATH } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import type { Database } from '../services/database';
import { openOpSqlite } from './op-sqlite';

/** Kept out of cloud backups, and out of the cache directory, which the system may empty. */
export const deviceDatabase: Database = {
  open: async () => {
    // On Android, app.config.ts excludes the default directory from backups and transfers.
    if (Platform.OS === 'android') return openOpSqlite();

    const directory = `${IOS_LIBRARY_PATH as string}/Application Support/database`;
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    return openOpSqlite(directory);
  },
};
