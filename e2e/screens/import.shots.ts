import { put } from '@kesedar/core/record';
import { chooseFile, inEveryAppearance, openWith, see, tap } from '../support';
import {
  CARD,
  fixtureFile,
  fundsFile,
  historyFile,
  oddSheet,
  STATEMENT,
  statementFile,
} from '../support/imports';

const TYPED = put('CardSpend', {
  id: 'fuel',
  cardId: 'card',
  amount: 2350_00,
  date: STATEMENT.rows[2].date,
  description: '',
  instalments: 1,
});

inEveryAppearance('import', async ({ page, words: { common, imports }, shoot }) => {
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
  await page.getByRole('radio').first().click();
  await tap(page, /^YUVA/);
  await shoot('import-row');
  await tap(page, common.done);
  await tap(page, imports.confirm);
  await page.waitForURL('/card/card');
  await tap(page, common.back);

  await tap(page, common.importDocument);
  await chooseFile(page, imports.pick.file, await fundsFile(400));
  await see(page, imports.opening.add);
  await shoot('import-trades');
  await page.goto('/import/history');
  await see(page, common.undo);
  await shoot('import-history');
});

const PLAN = put('CardSpend', {
  ...TYPED.data,
  id: 'plan',
  description: 'Buzdolabı',
  amount: 24_000_00,
  instalments: 6,
  date: STATEMENT.rows[0].date,
});

inEveryAppearance('import of a history', async ({ page, words: { imports }, shoot }) => {
  async function send(file) {
    await page.goto('/import');
    await chooseFile(page, imports.pick.file, await file);
  }
  await openWith(page, [CARD, PLAN]);
  await send(
    historyFile(
      ['02.12.2024', 'Midas', 'THYAO', 'Alış', '40', '291,50', '0', '1.166,00'],
      ['03.12.2024', 'Midas', 'Para Piyasası Fonu', 'Alış', '12000', '2,1045', '0', '25.254,00'],
      ['04.12.2024', 'Midas', 'SISE', 'Virman', '50', '', '', '']
    )
  );
  await tap(page, imports.consent.confirm);
  await see(page, imports.flags.unbalanced);
  await shoot('import-to-check');
  await shoot('import-to-check-whole', { tall: true });
  await tap(page, /^THYAO/);
  await shoot('import-trade-row', { tall: true });
  await tap(page, /THYAO/);
  await shoot('import-which');

  await send(oddSheet('THYAO'));
  await see(page, imports.columns.title);
  await shoot('import-columns');
  await send(fixtureFile('loan-vakifbank'));
  await see(page, imports.after.title);
  await shoot('import-loan', { tall: true });
  await send(statementFile({ limit: 120_000 }));
  await see(page, imports.answers.ended);
  await shoot('import-questions');
});
