import { card, loan, mortgage, NOW, overdraft } from '../debts.records';
import { control, fill, inEveryAppearance, openWith, see, tap } from '../support';

const starting = (words) => new RegExp(`^${words}`);

inEveryAppearance(
  'debts',
  async ({ page, words: { common, debts, loans, overdrafts, reminders }, shoot }) => {
    await page.clock.setSystemTime(NOW);
    await page.goto('/debts');
    await see(page, debts.empty.title);
    await shoot('debts-empty');
    await tap(page, debts.add);
    await shoot('debts-add');
    await tap(page, new RegExp(debts.kinds.loan.hint));
    await fill(page, {
      [loans.parts.principal]: '100000',
      [debts.fields.monthlyRate]: '3',
      [loans.form.startDate]: '2026-10-20',
      [loans.form.term]: '12',
    });
    await tap(page, loans.form.matchBank);
    await fill(page, { [loans.form.firstDueDate]: '2027-01-20' });
    await shoot('loan-form', { tall: true });

    await openWith(page, [...card, ...loan(2), ...overdraft], '/debts');
    await see(page, debts.totalOwed);
    await shoot('debts');
    await tap(page, debts.calendar.title);
    await shoot('calendar');
    await tap(page, new RegExp(debts.due.statement));
    await shoot('calendar-pay');
    await tap(page, common.close);
    await tap(page, common.back);

    await tap(page, starting(loans.names.personal));
    await shoot('loan', { tall: true });
    await tap(page, common.back);
    await tap(page, /^Salary account/);
    await shoot('overdraft');
    await tap(page, overdrafts.movements.payment.add);
    await fill(page, { [common.amount]: '7500' });
    await shoot('overdraft-payment');
    await tap(page, common.save);
    await tap(page, common.more);
    await tap(page, overdrafts.form.edit);
    await shoot('overdraft-form');

    await page.goto('/loan/loan/instalment?no=3');
    await see(page, loans.row.madeOf);
    await shoot('loan-instalment');
    await fill(page, { [loans.row.amount]: '30000' });
    await tap(page, common.save);
    await see(page, loans.extra.title);
    await shoot('loan-instalment-extra');
    await page.goto('/settings');
    await tap(page, starting(reminders.coming));
    await control(page, common.close).click({ trial: true });
    await shoot('reminders');
  }
);

inEveryAppearance('debts, long and overdue', async ({ page, words: { debts, loans }, shoot }) => {
  await page.clock.setSystemTime(NOW);
  const home = {
    kind: 'housing',
    name: 'Büyükçekmece’deki yazlığın konut kredisi',
    principal: 987_654_321_00,
    monthlyRate: '2.69',
    termMonths: 120,
    kkdf: '0',
    bsmv: '0',
  };
  const car = { id: 'car', kind: 'vehicle', startDate: '2024-03-05' };
  await openWith(page, [...loan(1, home), ...loan(12, car)], '/debts');
  await see(page, debts.totalOwed);
  await shoot('debts-long', { tall: true });
  await tap(page, /^Büyükçekmece/);
  await shoot('loan-long', { tall: true });
  await tap(page, starting(loans.closing.title));
  await shoot('loan-closing');
});

inEveryAppearance(
  'debts, paid ahead',
  async ({ page, words: { common, loans, overdrafts }, shoot }) => {
    await page.clock.setSystemTime(NOW);
    await openWith(page, [...mortgage, ...overdraft], '/loan/mortgage');
    await tap(page, starting(loans.closing.title));
    await fill(page, { [loans.closing.amount]: '200000' });
    await tap(page, loans.closing.confirm);
    await see(page, loans.short.title);
    await shoot('loan-closing-short');
    await tap(page, loans.prepay.title);
    await see(page, loans.prepay.toPay);
    await shoot('loan-prepayment', { tall: true });
    await tap(page, common.save);
    await tap(page, starting(loans.closing.title));
    await tap(page, loans.closing.confirm);
    await see(page, loans.schedule);
    await shoot('loan-closed', { tall: true });

    await page.goto('/overdraft/kmh/movement?kind=interestAdded');
    await fill(page, { [common.amount]: '1390' });
    await see(page, overdrafts.after);
    await shoot('overdraft-interest');
  }
);
