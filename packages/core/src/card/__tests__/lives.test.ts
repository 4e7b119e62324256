import { addDays } from '../../calendar';
import { kurusText } from '../../form';
import { isEqual, pick, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { playLife } from '../../../../../dev/bank';
import { seededRandom } from '../../../../../dev/seeded-random';
import { scheduleParts } from '../../../../../dev/bank/plans';
import { nextCutChoices } from '..';
import { cardHolder, cutDayValues } from './holder';

const LIVES = Number(process.env.CARD_LIVES ?? 200);

/** The holder gives a plan's rate, or its part where that is large enough to tell one rate. */
function pricingOf({ id, amount, parts, monthlyRate }) {
  if (!monthlyRate) return { pricing: 'none' };
  const [{ principal, interest }] = scheduleParts(amount, parts, monthlyRate);
  return id % 2 || amount < 1000_00
    ? { pricing: 'monthlyRate', monthlyRate }
    : { pricing: 'part', part: kurusText(principal + interest) };
}

const typed = (sale) => ({
  ...pick(sale, ['kind', 'description', 'date']),
  ...pricingOf(sale),
  amount: kurusText(sale.amount),
  instalments: String(sale.parts),
  deferral: String(sale.deferral ?? 0),
});

/** A statement shows no arrears of the one before, so the holder starts from one that has none. */
function movingIn({ days }, random) {
  const cuts = days
    .slice(0, 540)
    .flatMap(({ position }, index) =>
      position && !position.hasArrears && position.statement.debt >= 0 ? [index] : []
    );
  const cut = cuts[Math.floor(random() * cuts.length)];
  return { cut, day: cut + (random() < 0.2 ? 0 : Math.floor(random() * 14)) };
}

function follow(seed) {
  const random = seededRandom(seed + 1_000_000);
  const life = playLife(seed);
  const start = movingIn(life, random);
  const holder = cardHolder(life.days[start.day].day);
  const ids = new Map();

  function copyStatement({ statement, cutDay, running }) {
    const isPlain = ({ sale, lastPart, refunded }) =>
      lastPart &&
      !refunded &&
      sale.kind === 'purchase' &&
      !sale.monthlyRate &&
      sale.amount % sale.parts === 0;
    const listed = running.filter(isPlain);
    holder.addCard({
      ...cutDayValues(cutDay),
      ...pick(statement, ['cutDate', 'dueDate']),
      nextCutDate: nextCutChoices(statement.cutDate).at(cutDay - 32) ?? '',
      limit: kurusText(statement.limit),
      dueOffsetDays: String(life.terms.daysToPay),
      debt: kurusText(statement.debt),
      minPayment: kurusText(statement.minimum),
      plans: listed.map(({ sale, lastPart }) => ({
        description: String(sale.id),
        amount: kurusText(sale.amount / sale.parts),
        part: String(lastPart),
        parts: String(sale.parts),
      })),
    });
    for (const { id, description } of holder.ledger().spends) ids.set(Number(description), id);

    for (const { sale, lastPart, wait, refunded } of running.filter((plan) => !isPlain(plan))) {
      const place = lastPart
        ? { lastPart: String(lastPart) }
        : { date: addDays(statement.cutDate, -1), deferral: String(wait + 1) };
      ids.set(sale.id, holder.spend({ ...typed(sale), ...place }));
      if (refunded) {
        const { id, date } = holder.spendOf(ids.get(sale.id));
        holder.refund(id, { amount: kurusText(refunded), date });
      }
    }
  }

  function recordSale({ sale, refundOf }, isAfterCut) {
    const purchase = refundOf && ids.get(refundOf.id);
    const id = purchase ? holder.refund(purchase, typed(sale)) : holder.spend(typed(sale));
    ids.set(sale.id, id);
    // Only a statement that is there on its own cut date tells the app that the cut has passed.
    const { closedStatement, today } = holder.ledger();
    const isKnown = sale.kind === 'restructuring' || closedStatement.printed?.cutDate === today;
    if (sale.postsLate || (isAfterCut && !isKnown)) holder.adjust(id, 'moveOn');
  }

  function recordRefund({ type, sale, amount }, date) {
    const given = { date, amount: kurusText(amount) };
    if (ids.has(sale.id)) holder.refund(ids.get(sale.id), type === 'return' ? { date } : given);
    else holder.spend({ ...given, kind: 'refund' });
  }

  function recordSplit({ sale, parts, monthlyRate }) {
    const date = life.days[start.cut - 1].day;
    if (!ids.has(sale.id)) {
      ids.set(sale.id, holder.spend({ ...typed(sale), date, deferral: '0' }));
    }
    holder.split(ids.get(sale.id), {
      instalments: String(parts),
      ...pricingOf({ ...sale, parts, monthlyRate }),
    });
  }

  /** The holder types the statement in, or only records its interest. */
  function recordCut({ statement: { debt, minimum, dueDate, rows } }) {
    const interest = rows.find(({ kind }) => kind === 'interest');
    if (random() < 0.3) {
      const side = debt < 0 ? 'credit' : 'debt';
      holder.typeStatement({
        side,
        dueDate,
        debt: kurusText(debt),
        minPayment: kurusText(minimum),
      });
    } else if (interest) holder.spend({ kind: 'interest', amount: kurusText(interest.amount) });
  }

  function record(events, date, cutAt) {
    events.forEach((event, index) => {
      if (event.type === 'sale') recordSale(event, index > cutAt);
      if (event.type === 'refund' || event.type === 'return') recordRefund(event, date);
      if (event.type === 'split') recordSplit(event);
      if (event.type === 'closeEarly') holder.adjust(ids.get(event.sale.id), 'closeEarly');
      if (event.type === 'cutDay') holder.editCard(cutDayValues(event.cutDay));
      if (event.type === 'cut') recordCut(event);
      if (event.type !== 'payment') return;
      const id = holder.pay(kurusText(event.amount), date);
      if (index < cutAt) holder.countBeforeCut(id);
    });
  }

  life.days.forEach(({ day, events, position, figures }, index) => {
    const cutAt = position ? events.findIndex(({ type }) => type === 'cut') : NaN;
    if (index > start.day) holder.wakeOn(day);
    if (index === start.cut) {
      copyStatement(position);
      record(events.slice(cutAt + 1), day, -1);
    }
    if (index > start.cut) record(events, day, cutAt);
    if (index < start.day) return;
    const shown = pick(holder.ledger(), Object.keys(figures));
    if (!isEqual(shown, figures))
      expect(shown, `${day}: ${JSON.stringify(events).slice(0, 600)}`).toEqual(figures);
  });
  return life.days.length - start.day;
}

test.each(range(LIVES))('life %i agrees with the bank on every day', (seed) => {
  expect(follow(seed)).toBeGreaterThan(30);
});
