import { sampleRecords } from '../../dev/sample';
import { add, fill, inEveryAppearance, openWith, see, tap } from '../support';
import { daysAgo } from '../support/portfolio';

inEveryAppearance('every day', async ({ page, words: { common, everyday }, shoot }) => {
  await openWith(page, sampleRecords(daysAgo(0), false), '/debts');
  await tap(page, common.add);
  await see(page, everyday.again);
  await shoot('add');
  await tap(page, everyday.kinds.spending);
  await fill(page, { [common.amount]: '850' });
  await shoot('add-spending');
  await tap(page, common.save);
  await see(page, common.undo);
  await shoot('add-spending-saved');
  await add(page, everyday.kinds.payment);
  await see(page, everyday.whichPayment);
  await shoot('add-payment');
});
