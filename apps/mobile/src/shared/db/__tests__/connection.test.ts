import { delay } from 'es-toolkit';
import { inTurn, readInTurn } from '../connection';
import { replies } from '../tables';

const keys = (wait = 0) =>
  readInTurn(async ({ select }) => {
    await delay(wait);
    return (await select('select key from replies')).flat();
  });

const add = (key, afterwards = () => {}) =>
  inTurn(async (db) => {
    await db.insert(replies).values({ key, savedAt: 0, body: {} });
    await delay(10);
    afterwards();
  });

test('a read sees the writes before it, none after it, and none that is taken back', async () => {
  const turns = await Promise.allSettled([
    keys(30),
    keys(),
    add('kept'),
    keys(30),
    add('failed', () => JSON.parse('{')),
    keys(),
  ]);
  expect(turns.map(({ value, status }) => value ?? status)).toEqual([
    [],
    [],
    'fulfilled',
    ['kept'],
    'rejected',
    ['kept'],
  ]);
});
