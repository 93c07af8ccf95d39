import { openAsync } from '@op-engineering/op-sqlite';

import { createDatabase } from './createDatabase';

jest.mock('@op-engineering/op-sqlite', () => ({ openAsync: jest.fn() }));

const openConnection = openAsync as jest.Mock;
const execute = jest.fn();

beforeEach(() => {
  openConnection.mockReset().mockResolvedValue({ execute });
});

it('opens one connection for concurrent calls', async () => {
  const database = createDatabase();

  await Promise.all([database.open(), database.open()]);

  expect(openConnection.mock.calls).toEqual([[{ name: 'arribo.sqlite' }]]);
});

it('opens on a retry after a failure', async () => {
  const database = createDatabase();
  openConnection.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(database.open()).rejects.toThrow('unable to open database file');

  await expect(database.open()).resolves.toBeUndefined();
});

it('passes the parameters and returns the rows and the change count', async () => {
  const database = createDatabase();
  await database.open();
  execute.mockResolvedValue({ rows: [{ id: 'a' }], rowsAffected: 1, columnNames: ['id'] });

  const result = await database.execute('delete from quotes where id = ? returning id', ['a']);

  expect(execute).toHaveBeenCalledWith('delete from quotes where id = ? returning id', ['a']);
  expect(result).toEqual({ rows: [{ id: 'a' }], rowsAffected: 1 });
});

it('rejects a statement before open', async () => {
  await expect(createDatabase().execute('select 1', [])).rejects.toThrow('is not open');
});
