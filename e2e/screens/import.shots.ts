import { put } from '@kesedar/core/record';
import { chooseFile, inEveryAppearance, openWith, see, tap } from '../support';
import { CARD, fundsFile, STATEMENT, statementFile } from '../support/imports';

const TYPED = put('CardSpend', {
  id: 'fuel',
  cardId: 'card',
  amount: 2350_00,
  date: STATEMENT.rows[2].date,
  description: '',
  instalments: 1,
});

inEveryAppearance('import', async ({ page, words: { cards, common, imports }, shoot }) => {
  await openWith(page, [CARD, TYPED], '/import');
  await see(page, imports.pick.title);
  await shoot('import');
  await chooseFile(page, imports.pick.file, await statementFile({ password: '1234' }));
  await shoot('import-consent');
  await tap(page, imports.consent.confirm);
  await page.getByLabel(imports.upload.password).fill('1234');
  await shoot('import-password');
  await tap(page, imports.upload.read);
  await see(page, imports.sum.debtAgrees);
  await shoot('import-statement');
  await shoot('import-statement-whole', { tall: true });
  await tap(page, /^YUVA/);
  await shoot('import-row');
  await tap(page, common.done);
  await tap(page, imports.confirm);
  await see(page, cards.closed);
  await tap(page, common.back);

  await tap(page, common.importDocument);
  await chooseFile(page, imports.pick.file, await fundsFile(400));
  await see(page, imports.opening.add);
  await shoot('import-trades');
  await page.goto('/import/history');
  await see(page, common.undo);
  await shoot('import-history');
});
