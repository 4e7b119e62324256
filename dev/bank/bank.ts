// A card account as a bank keeps it: running balances that events change, day by day. It never
// recomputes the past, and imports nothing from the app's card code.
import {
  addDays,
  addMonths,
  dayInMonth,
  daysBetween,
  monthOf,
  type Day,
} from '@kesedar/core/calendar';
import { workingDayFrom } from '@kesedar/core/regulation';
import { sumBy } from 'es-toolkit';
import type {
  BankFigures,
  BankPosition,
  BankRow,
  BankStatement,
  BankTerms,
  BookedSale,
  Sale,
} from './papers';
import { interestWithTaxes, scheduleParts, type BankPart } from './plans';

const SHORTEST_PERIOD_DAYS = 15;

const usualInterest: NonNullable<BankTerms['interestOn']> = ({ unpaid, days }) =>
  interestWithTaxes(unpaid, '3.08', days);

const minimumShare = (limit: number, day: Day) =>
  limit <= (day < '2026-10-01' ? 50_000_00 : 100_000_00) ? 20 : 40;

const principalOf = ({ amount, interest = 0 }: BankRow) => amount - interest;

export class CardBank {
  today: Day;
  nextCut: Day;
  readonly terms: BankTerms;
  readonly statements: BankStatement[] = [];
  readonly sales: BookedSale[] = [];
  atLastCut?: BankPosition;

  /** Owed on statements that have been cut. */
  private billed = 0;
  /** Posted since, less whatever was paid beyond the statements. */
  private unbilled = 0;
  private rows: BankRow[] = [];
  private claims: { dueDate: Day; debt: number; minimum: number }[] = [];
  private readonly plans = new Map<number, { wait: number; queue: BankPart[] }>();

  constructor(terms: BankTerms) {
    this.terms = { ...terms };
    this.today = terms.openedOn;
    this.nextCut = this.findCut();
  }

  /** Ends the day, cutting a statement if one is still to be cut. */
  nextDay() {
    this.cutIfDue();
    this.today = addDays(this.today, 1);
  }

  /** Moves to a day, and past its cut if it has one. */
  runUntil(day: Day) {
    while (this.today < day) this.nextDay();
    this.cutIfDue();
  }

  /** What is posted on a cut day before this call is on the statement; the rest is on the next. */
  cutIfDue() {
    return this.today === this.nextCut ? this.cut() : undefined;
  }

  sell(sale: Sale): BookedSale {
    const booked = { ...sale, id: this.sales.length, date: this.today };
    this.sales.push(booked);
    if (sale.kind === 'restructuring') this.credit(sale.amount, 'transfer', booked);
    this.startPlan(booked, (sale.deferral ?? 0) + Number(sale.postsLate ?? false));
    return booked;
  }

  pay(amount: number) {
    for (const claim of this.claims) claim.minimum -= amount;
    this.credit(amount, 'payment', { description: 'ÖDEME' });
  }

  /** Gives back some of a sale at once. A refund in parts is a sale of its own. */
  refund(sale: BookedSale, amount: number) {
    this.credit(amount, 'refund', sale);
  }

  /** Ends a sale's plan, and gives back what was posted of it and not yet `refunded`. */
  takeBack(sale: BookedSale, refunded = 0) {
    const amount = sale.amount - refunded - sumBy(this.partsLeft(sale), (part) => part.principal);
    const posted = this.rows.filter((row) => row.saleId === sale.id && row.kind === sale.kind);
    this.plans.delete(sale.id);
    this.credit(amount, 'refund', sale, Math.max(0, amount - sumBy(posted, principalOf)));
    return amount;
  }

  closeEarly(sale: BookedSale) {
    const hasBegun = this.partsLeft(sale).length < sale.parts;
    this.partsLeft(sale).forEach((part, index) =>
      this.post(sale, hasBegun || index > 0 ? { ...part, interest: 0 } : part)
    );
    this.plans.delete(sale.id);
  }

  /** Turns a single purchase of this period or the last into parts. */
  split(sale: BookedSale, parts: number, monthlyRate?: string) {
    const others = this.rows.filter((row) => row.saleId !== sale.id);
    if (others.length === this.rows.length) this.credit(sale.amount, 'transfer', sale);
    else [this.rows, this.unbilled] = [others, this.unbilled - sale.amount];
    const plan = { ...sale, parts, monthlyRate };
    this.sales[sale.id] = plan;
    this.startPlan(plan, 0);
  }

  changeCutDay(cutDay: number) {
    this.terms.cutDay = cutDay;
    this.nextCut = this.findCut();
  }

  /** The parts of a sale that have not been posted. */
  partsLeft = ({ id }: BookedSale): readonly BankPart[] => this.plans.get(id)?.queue ?? [];

  figures(): BankFigures {
    const { billed, unbilled, claims, today } = this;
    const queued = [...this.plans.values()].flatMap(({ queue }) => queue);
    const accumulated = sumBy(queued, (part) => part.principal);
    const isLate = claims.some((claim) => claim.dueDate < today && claim.minimum > 0);
    const inTime = claims.some((claim) => claim.dueDate >= today);
    return {
      closed: billed,
      open: Math.max(0, unbilled),
      accumulated,
      totalOwed: billed + Math.max(0, unbilled + accumulated),
      available: this.terms.limit - billed - unbilled - accumulated,
      status: billed === 0 ? 'clear' : isLate ? 'overdue' : inTime ? 'due' : 'carried',
    };
  }

  /** One cut a month at most, and none hard on the heels of the last. */
  private findCut() {
    const last = this.statements.at(-1)?.cutDate;
    const earliest = last ? addDays(last, SHORTEST_PERIOD_DAYS) : this.today;
    for (
      let month = last ? addMonths(last, 1) : monthOf(this.today);
      ;
      month = addMonths(month, 1)
    ) {
      const cut = dayInMonth(month, this.terms.cutDay);
      if (cut > this.today && cut >= earliest) return cut;
    }
  }

  /** Up to `payable` of it goes to the statements, oldest first, and the rest to the open period. */
  private credit(
    amount: number,
    kind: BankRow['kind'],
    { id, description }: { id?: number; description: string },
    payable = amount
  ) {
    const toStatements = Math.min(payable, this.billed);
    this.billed -= toStatements;
    this.unbilled -= amount - toStatements;
    for (const claim of this.claims) claim.debt -= toStatements;
    this.claims = this.claims.filter(({ debt }) => debt > 0);
    if (amount)
      this.rows.push({ date: this.today, description, amount: -amount, kind, saleId: id });
  }

  private startPlan(sale: BookedSale, wait: number) {
    const queue = scheduleParts(sale.amount, sale.parts, sale.monthlyRate);
    this.plans.set(sale.id, { wait, queue });
    this.postNextPart(sale);
  }

  private postNextPart(sale: BookedSale) {
    const plan = this.plans.get(sale.id);
    if (!plan) return;
    const part = plan.wait > 0 ? undefined : plan.queue.shift();
    plan.wait -= 1;
    if (part) this.post(sale, part);
    if (plan.queue.length === 0) this.plans.delete(sale.id);
  }

  private post({ id, date, description, kind, parts }: BookedSale, part: BankPart) {
    const { no, principal, interest } = part;
    this.unbilled += principal;
    this.rows.push({
      date,
      description,
      kind,
      amount: principal + interest,
      saleId: id,
      ...(parts > 1 && { part: no, parts }),
      ...(interest > 0 && { interest }),
    });
  }

  private carriedInterest() {
    const statement = this.statements.at(-1);
    if (!statement || this.billed === 0 || statement.dueDate >= this.today) return 0;
    const { interestOn = usualInterest } = this.terms;
    const days = daysBetween(statement.cutDate, this.today);
    return interestOn({ statement, unpaid: this.billed, days });
  }

  private position(statement: BankStatement): BankPosition {
    const refunds = this.statements.flatMap(({ rows }) =>
      rows.filter(({ kind }) => kind === 'refund')
    );
    const running = this.sales.flatMap((sale) => {
      const plan = this.plans.get(sale.id);
      if (!plan) return [];
      const own = refunds.filter(({ saleId }) => saleId === sale.id && sale.kind !== 'refund');
      const refunded = sumBy(own, (row) => -row.amount);
      return { sale, lastPart: sale.parts - plan.queue.length, wait: plan.wait, refunded };
    });
    const hasArrears = this.claims
      .slice(0, -1)
      .some((claim) => claim.minimum > 0 || claim.dueDate >= this.today);
    return { statement, cutDay: this.terms.cutDay, running, hasArrears };
  }

  private cut(): BankStatement {
    const { today: cutDate, rows } = this;
    const { limit, daysToPay } = this.terms;
    const amount = this.carriedInterest();
    if (amount > 0)
      rows.push({ date: cutDate, description: 'AKDİ FAİZ', amount, kind: 'interest' });

    const debt = this.billed + this.unbilled + amount + sumBy(rows, (row) => row.interest ?? 0);
    this.billed = Math.max(0, debt);
    this.unbilled = Math.min(0, debt);
    const restructured = sumBy(rows, (row) => (row.kind === 'restructuring' ? row.amount : 0));
    const inFull = Math.min(restructured, this.billed);
    const minimum =
      inFull + Math.round(((this.billed - inFull) * minimumShare(limit, cutDate)) / 100);
    const dueDate = workingDayFrom(addDays(cutDate, daysToPay));
    this.claims = [...this.claims, { dueDate, debt, minimum }]
      .map((claim) => ({ ...claim, debt: Math.min(claim.debt, debt) }))
      .filter((claim) => claim.debt > 0);

    const previousDebt = this.statements.at(-1)?.debt ?? 0;
    const statement = { cutDate, dueDate, limit, previousDebt, debt, minimum, rows };
    this.statements.push(statement);
    this.atLastCut = this.position(statement);
    this.rows = [];
    this.nextCut = this.findCut();
    for (const sale of this.sales) this.postNextPart(sale);
    return statement;
  }
}
