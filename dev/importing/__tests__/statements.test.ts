// The simulated bank's statements go through the real reader and into a card, in any order.
import { EMPTY_BOOK } from '@kesedar/core/book';
import { cardLedgers, cuttingOn, isRunningPlan } from '@kesedar/core/card';
import { undoOf } from '@kesedar/core/import';
import { put } from '@kesedar/core/record';
import { omit, range, sortBy, sumBy, uniq } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { playLife } from '../../bank';
import { postDocument } from '../../documents/post';
import { renderPdf } from '../../documents/render';
import { seededRandom } from '../../seeded-random';
import { startStandIn } from '../../stand-in';
import { confirmStatement, written } from '../confirm';
import { LAST4, LAYOUTS } from '../print';

const LIVES = Number(process.env.IMPORT_LIVES ?? 12);
const server = await startStandIn({ environment: { REQUESTS_PER_MINUTE: '1000000' } });
afterAll(server.close);

/**
 * The life up to its last cut after which nothing else happened that day. A plan returned after a
 * part refund shows as ended only on the statement after, so the life does not stop there.
 */
function lifeToACut(seed) {
  const { terms, days } = playLife(seed, { months: 7 });
  const refunded = new Set();
  let [end, isHidden] = [0, false];
  for (const [index, { events }] of days.entries()) {
    for (const { type, sale } of events) {
      if (type === 'refund') refunded.add(sale.id);
      isHidden ||= type === 'return' && refunded.has(sale.id);
      if (type === 'cut' && !isHidden && events.at(-1).type === 'cut') end = index + 1;
      if (type === 'cut') isHidden = false;
    }
  }
  const lived = days.slice(0, end);
  const events = lived.flatMap(({ day, events }) => events.map((event) => ({ ...event, day })));
  const statements = events.flatMap(({ statement }) => statement ?? []);
  return { terms, events, statements, ...omit(lived.at(-1), ['events']) };
}

function typedFirst({ terms, events, statements }, random) {
  const listed = new Set(statements.flatMap(({ rows }) => rows.map(({ saleId }) => saleId)));
  const card = { id: 'card', name: 'Kart', bank: '', last4: LAST4, otherLast4: [] };
  const cycle = { ...cuttingOn(terms.cutDay), dueOffsetDays: terms.daysToPay };
  const typed = events.flatMap(({ type, sale, amount, day }, index) => {
    const id = `typed ${index}`;
    if (random() > 0.3) return [];
    if (type === 'payment')
      return put('Payment', { id, targetId: 'card', targetType: 'card', amount, date: day });
    if (type !== 'sale' || sale.kind !== 'purchase' || !listed.has(sale.id)) return [];
    const spend = { id, cardId: 'card', description: 'Alışveriş', date: day };
    return put('CardSpend', { ...spend, amount: sale.amount, instalments: sale.parts });
  });
  const added = put('Card', { ...card, ...cycle, limit: terms.limit, addedOn: terms.openedOn });
  return written(EMPTY_BOOK, [added, ...typed], 0).book;
}

/** This bank bills several parts at once only to close a plan. */
function confirmTruthfully(book, reading, day) {
  const assumed = confirmStatement(book, reading, day);
  const asked = assumed.questions.filter(({ about }) => about === 'severalParts');
  const answers = Object.fromEntries(asked.map(({ id }) => [id, 'onePlan']));
  return asked.length > 0 ? confirmStatement(book, reading, day, answers) : assumed;
}

const contentOf = ({ Card, CardSpend, CardStatement, Payment }) =>
  new Set([Card, CardSpend, CardStatement, Payment].flat().map((it) => omit(it, ['updatedAt'])));

const lives = range(LIVES).map((seed) => [seed, Object.keys(LAYOUTS)[seed % 4]]);

test.each(lives)('life %i, printed as %s does, ends as the bank has it', async (seed, layout) => {
  const life = lifeToACut(seed);
  const { statements, events, figures, day } = life;
  const random = seededRandom(seed);
  const kept = statements.filter((it) => it === statements.at(-1) || random() < 0.75);
  const readings = [];
  for (const statement of kept) {
    const pdf = await renderPdf(LAYOUTS[layout](statement).join('\n'));
    readings.push((await postDocument(server.url, [pdf])).body);
  }
  const uploads = sortBy(
    [...readings, ...readings.filter(() => random() < 0.3)].map((it) => ({ it, at: random() })),
    ['at']
  );

  const start = typedFirst(life, random);
  const book = uploads.reduce((held, { it }) => confirmTruthfully(held, it, day).book, start);
  const [ledger] = cardLedgers(book, day);

  // No statement tells of a sale that is still to be posted, nor the whole of a plan from one part.
  const { rows } = statements.at(-1);
  const listed = new Set(statements.flatMap((it) => it.rows.map(({ saleId }) => saleId)));
  const ended = new Set(events.filter(({ type }) => type === 'return').map(({ sale }) => sale.id));
  const billed = (id) =>
    statements.some((it) => it.rows.some((row) => row.saleId === id && row.kind !== 'refund'));
  const unposted = events
    .filter(({ type, sale }) => type === 'sale' && !ended.has(sale.id))
    .filter(({ sale }) => (sale.amount > 0 ? !billed(sale.id) : !listed.has(sale.id)));
  const running = rows.filter(
    ({ saleId, part }) =>
      part &&
      !ended.has(saleId) &&
      !rows.some((it) => it.saleId === saleId && it.part && it.part === it.parts)
  );
  const leeway = sumBy(running, ({ amount, part, parts, interest }) =>
    interest ? interest * (parts - part) : part === 1 && amount ? parts ** 2 : 0
  );

  expect(ledger.closed).toBe(figures.closed);
  expect(ledger.spends.filter((spend) => isRunningPlan(spend, ledger))).toHaveLength(
    uniq(running.map(({ saleId }) => saleId)).length
  );
  const available = figures.available + sumBy(unposted, ({ sale }) => sale.amount);
  expect(Math.abs(ledger.available - available)).toBeLessThanOrEqual(leeway);
  if (unposted.length === 0)
    expect(Math.abs(ledger.open - figures.open)).toBeLessThanOrEqual(leeway);

  for (const reading of readings) expect(confirmTruthfully(book, reading, day).changes).toEqual([]);
  const [first] = sortBy(book.ImportBatch, ['createdAt']);
  expect(contentOf(written(book, undoOf(book, first), 0).book)).toEqual(contentOf(start));
});
