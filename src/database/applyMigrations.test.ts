import { Kysely } from 'kysely';

import { FakeDatabase } from '../../test/fakes/FakeDatabase';
import { applyMigrations } from './applyMigrations';
import { createDialect } from './createDialect';

const firstMigration = ['create table notes (body text)', "insert into notes values ('first')"];
const secondMigration = ["insert into notes values ('second')"];

function createEmptyDatabase() {
  return new Kysely({ dialect: createDialect(new FakeDatabase()) });
}

function listNotes(db) {
  return db.selectFrom('notes').selectAll().execute();
}

it('runs only the migrations that the database lacks', async () => {
  const db = createEmptyDatabase();
  await applyMigrations(db, [firstMigration]);

  await applyMigrations(db, [firstMigration, secondMigration]);

  expect(await listNotes(db)).toEqual([{ body: 'first' }, { body: 'second' }]);
});

it('rolls back a migration that fails', async () => {
  const db = createEmptyDatabase();

  await expect(
    applyMigrations(db, [firstMigration, [...secondMigration, 'not sql']]),
  ).rejects.toMatchObject({ message: expect.stringContaining('syntax error') });

  expect(await listNotes(db)).toEqual([{ body: 'first' }]);
});

it('refuses a database from a newer version', async () => {
  const db = createEmptyDatabase();
  await applyMigrations(db, [firstMigration, secondMigration]);

  await expect(applyMigrations(db, [firstMigration])).rejects.toThrow(
    'user_version 2 is newer than 1',
  );
});
