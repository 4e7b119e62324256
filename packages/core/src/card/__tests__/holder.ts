// A card holder who records what happens at the bank through the app's own forms and writes.
import { applyVersions, EMPTY_BOOK, stampWrites } from '../../book';
import {
  addCard,
  BLANK_RUNNING_PLAN,
  cardFormValues,
  cardLedgers,
  cardPaymentForm,
  cuttingOn,
  editCard,
  editCardForm,
  newCardForm,
  newCardValues,
  paymentAdjustment,
  printedStatementForm,
  printedStatementValues,
  saveCardPayment,
  savePrintedStatement,
  spendAdjustments,
  spendForm,
  spendFormValues,
  splitForm,
  splitFormValues,
  type SpendSubject,
} from '..';
import { put } from '../../record';

export function cardHolder(firstDay) {
  let [book, today, made] = [EMPTY_BOOK, firstDay, 0];
  const stored = new Map();
  const newId = () => `record-${(made += 1)}`;
  const ledgers = () => cardLedgers(book, today);
  const ledger = (id = 'card') => ledgers().find(({ card }) => card.id === id);
  const spendOf = (id) => book.CardSpend.find((spend) => spend.id === id);

  function commit(writes) {
    const now = Date.parse(today) + (made += 1);
    const { versions } = stampWrites(
      writes,
      writes.flatMap(({ id }) => stored.get(id) ?? []),
      now
    );
    for (const version of versions) stored.set(version.id, version);
    book = applyVersions(book, versions);
  }

  function fillSpend(typed, subject: SpendSubject) {
    const form = spendForm(ledger(), subject);
    const id = subject.edited?.id ?? newId();
    commit([
      put('CardSpend', { ...form.parse({ ...spendFormValues(ledger(), subject), ...typed }), id }),
    ]);
    return id;
  }

  return {
    ledger,
    spendOf,
    commit,
    newId,
    wakeOn: (day) => void (today = day),
    addCard({ plans = [], ...typed }, id = 'card') {
      const usual = { name: id, last4: '4821', limit: '50000', cutDay: '15' };
      const entry = newCardForm(today).parse({
        ...newCardValues(),
        ...usual,
        ...typed,
        plans: plans.map((plan) => ({ ...BLANK_RUNNING_PLAN, ...plan })),
      });
      commit(addCard(entry, { id, today, newId, ledgers: ledgers() }));
    },
    editCard(typed, id = 'card') {
      const values = { ...cardFormValues(ledger(id).card), newCycle: 'change', ...typed };
      commit(editCard(ledger(id), editCardForm.parse(values), ledgers()).writes);
    },
    spend: (typed) => fillSpend(typed, { kind: typed.kind }),
    edit: (id, typed) => fillSpend(typed, { edited: spendOf(id) }),
    refund: (id, typed = {}) => fillSpend(typed, { purchase: spendOf(id) }),
    split(id, typed) {
      const plan = splitForm(spendOf(id), ledger()).parse({ ...splitFormValues(), ...typed });
      commit([put('CardSpend', plan)]);
    },
    adjust(id, action) {
      const offered = spendAdjustments(spendOf(id), ledger());
      commit([put('CardSpend', offered.find((each) => each.action === action).spend)]);
    },
    pay(amount, date = today) {
      const id = newId();
      const entry = cardPaymentForm(today).parse({ amount, date, inLira: '' });
      commit(saveCardPayment(ledger(), entry, { id }));
      return id;
    },
    countBeforeCut(id) {
      const paid = book.Payment.find((payment) => payment.id === id);
      commit([put('Payment', paymentAdjustment(paid, ledger()).payment)]);
    },
    typeStatement(typed) {
      const values = { ...printedStatementValues(ledger().closedStatement), ...typed };
      commit(savePrintedStatement(ledger(), printedStatementForm(ledger()).parse(values)));
    },
  };
}

/** The form's two fields for a cut day up to 31. */
export function cutDayValues(day) {
  const { cutDay, monthEnd } = cardFormValues(cuttingOn(day));
  return { cutDay, monthEnd };
}
