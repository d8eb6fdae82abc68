import { mkdir } from '@dr.pogodin/react-native-fs';
import { openAsync } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import { deviceDatabase } from './database';

const mockDb = { execute: jest.fn(), executeBatch: jest.fn() };

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({
  IOS_LIBRARY_PATH: '/Library',
  openAsync: jest.fn(async () => mockDb),
}));

test('the database is in a directory that is not backed up', async () => {
  const iosDirectory = '/Library/Application Support/database';
  const expected = Platform.select({
    android: { options: { name: 'farm.sqlite' }, mkdirCall: undefined },
    ios: {
      options: { name: 'farm.sqlite', location: iosDirectory },
      mkdirCall: [iosDirectory, { NSURLIsExcludedFromBackupKey: true }],
    },
  });

  await deviceDatabase.open();

  expect(jest.mocked(openAsync).mock.lastCall[0]).toStrictEqual(expected.options);
  expect(jest.mocked(mkdir).mock.lastCall).toEqual(expected.mkdirCall);
});

test('a blob is read as a Uint8Array', async () => {
  mockDb.execute.mockResolvedValue({ rows: [{ id: 'a', bytes: Uint8Array.of(1, 2).buffer }] });
  const connection = await deviceDatabase.open();

  const rows = await connection.execute('select id, bytes from outbox');

  expect(rows).toEqual([{ id: 'a', bytes: Uint8Array.of(1, 2) }]);
});

test('a batch passes the parameters of each statement as one row', async () => {
  const connection = await deviceDatabase.open();

  await connection.executeBatch([['insert', [Uint8Array.of(1), 'a']]]);

  expect(mockDb.executeBatch).toHaveBeenLastCalledWith([['insert', [[Uint8Array.of(1), 'a']]]]);
});
