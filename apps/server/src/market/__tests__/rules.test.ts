// Every reply here is constructed.
import { ruleTable, ruleTableSchema } from '@kesedar/core/regulation';
import { expect, test } from 'vitest';
import { HOSTS, startRig } from './rig';

const FEBRUARY = '1/2/2027 2,80 2,90 3,20 3,40 3,70 3,90 4,20 3,95 4,25 2,70 3,00';

async function startWithRow(row) {
  const rig = await startRig(['tcmb/cards'], '2027-01-26 12:00');
  const cells = `<tbody><tr><td>${row.replaceAll(' ', '&nbsp;</td><td>')}</td></tr>`;
  rig.rewrite(HOSTS.tcmb, (page) => page.replace('<tbody>', cells));
  await rig.tick();
  return rig;
}

test('with no source, the shipped table is served whole', async () => {
  const rig = await startRig([]);
  expect(ruleTableSchema.parse(await rig.get('/rules'))).toEqual(ruleTable());
});

test("next month's ceilings join the table on every instance", async () => {
  const rig = await startWithRow(FEBRUARY);
  const { cardInterest } = ruleTableSchema.parse(
    await (await rig.anotherInstance([])).get('/rules')
  );
  expect(cardInterest.at(-1)).toEqual({
    from: '2027-02-01',
    tiers: [
      { contractual: '2.9', late: '3.2' },
      { contractual: '3.4', late: '3.7' },
      { contractual: '3.9', late: '4.2' },
    ],
    cash: { contractual: '3.95', late: '4.25' },
    foreign: { contractual: '2.7', late: '3' },
  });
});

test.each([
  ['another column', `${FEBRUARY} 3,10`],
  ['yearly rates', FEBRUARY.replaceAll(',', '0,')],
  ['late rates first', FEBRUARY.replace('2,90 3,20', '3,20 2,90')],
])('a newest row with %s is refused', async (_, row) => {
  const rig = await startWithRow(row);
  expect(await rig.health('tcmb/cards')).toMatchObject({ state: 'down' });
  expect(await rig.get('/rules')).toEqual(ruleTable());
});
