import { openTestContext, selectColumn } from '@tests/support/workflowDriver';

test('a failed transaction does not roll back a concurrent write', async () => {
  const { database } = await openTestContext();
  await database.executeScript('CREATE TABLE samples (name TEXT)');
  const insertSample = (executor, name) =>
    executor.execute('INSERT INTO samples VALUES (?)', [name]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await insertSample(transaction, 'inside');
      throw new Error('abort');
    }),
    insertSample(database, 'outside'),
  ]);

  expect(await selectColumn({ database }, 'name', 'samples')).toEqual(['outside']);
});
