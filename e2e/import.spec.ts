import { cardStatementPhoto, metalReceiptPdf, midPeriodPdf } from '../dev/documents';
import { sampleRecords } from '../dev/sample';
import { sampleDocuments } from '../dev/sample/documents';
import {
  chooseFile,
  control,
  expect,
  field,
  fill,
  openWith,
  see,
  tap,
  test,
  text,
} from './support';
import { seeFact } from './support/cards';
import {
  CARD,
  fileOf,
  fundsFile,
  STATEMENT,
  statementFile,
  TODAY,
  upload,
} from './support/imports';

/** A card's document leads to that card, which lies over the Debts tab. */
async function confirmAndLeaveCard(page) {
  await tap(page, 'Confirm');
  await see(page, 'Total debt');
  await tap(page, 'Back');
  await see(page, 'Total owed');
}

async function openHistory(page) {
  await tap(page, 'Import document');
  await tap(page, 'Import history');
}

test('acceptance 7: a statement is matched by its last four, previewed and applied', async ({
  page,
}) => {
  await openWith(page, [CARD]);
  await upload(page, statementFile());
  await see(
    page,
    'Card statement',
    'Everyday card · •••• 4821',
    'The rows add up to the period debt',
    '4 new'
  );
  await expect(field(page, 'Period debt')).toHaveValue('4,745.50');
  await expect(field(page, 'Minimum payment')).toHaveValue('1,000');
  await expect(field(page, 'Due date')).toHaveValue(STATEMENT.dueDate);
  await tap(page, 'Confirm');

  await page.waitForURL('/card/card');
  await page.reload();
  await see(page, '₺4,745.50', 'Minimum ₺1,000.00', '₺2,100.00', '₺10,500.00', '4/9');
});

test('acceptance 8: the same fund file again is all duplicates, and adds nothing', async ({
  page,
}) => {
  await page.goto('/');
  await upload(page, fundsFile(5000));
  await see(page, 'Investment transactions', '2 new', '+₺250.00 realised');
  await tap(page, 'Confirm');
  await see(page, '₺10,000.00');

  await upload(page, fundsFile(5000), { first: false });
  await expect(text(page, 'Already recorded')).toHaveCount(2);
  await tap(page, 'Confirm');
  await see(page, 'It was all recorded already', '₺10,000.00');
});

test('acceptance 9: Undo returns the card and the holdings, and the batch shows undone', async ({
  page,
}) => {
  await openWith(page, [CARD]);
  await upload(page, statementFile());
  await tap(page, 'Confirm');
  await see(page, '₺17,345.50');
  await tap(page, 'Undo');
  await see(page, '₺100,000 available');
  await tap(page, 'Back');

  await upload(page, fundsFile(5000), { first: false });
  await tap(page, 'Confirm');
  await see(page, '₺10,000.00');
  await page.waitForURL('/');
  await page.reload();
  await openHistory(page);
  await tap(page, 'Undo');
  await tap(page, 'Undo import');
  await expect(text(page, 'Undone')).toHaveCount(2);
  await page.goto('/');
  await tap(page, 'Portfolio', 'tab');
  await see(page, 'Add your first holding');
});

test('acceptance 10: offline, Import is disabled and says why', async ({ page, context }) => {
  await page.goto('/');
  await see(page, 'Add your first holding');
  await context.setOffline(true);
  await see(page, 'Needs connection');
  for (const button of await control(page, 'Import document').all())
    await expect(button).toBeDisabled();
});

test('offline, a Debts tab with records also says why Import is off', async ({ page, context }) => {
  await openWith(page, [CARD], '/debts');
  await see(page, 'Total owed');
  await context.setOffline(true);
  await see(page, 'Import document · Needs connection');
});

test('a locked statement of an unknown card asks for its password and makes the card', async ({
  page,
}) => {
  await page.goto('/');
  await upload(page, statementFile({ password: '1234', bank: 'Akbank T.A.Ş.', usdDebt: 25 }));
  for (const password of ['0000', '1234']) {
    await fill(page, { 'Document password': password });
    await tap(page, 'Read document');
    await see(
      page,
      password === '0000' ? 'That password does not open it.' : 'Which card is •••• 4821?'
    );
  }
  await tap(page, 'Confirm');
  await expect(field(page, 'Limit')).toHaveValue('100,000');
  await tap(page, 'Done');
  await see(page, 'Akbank · •••• 4821', '4 new', '₺17,345.50', '$25.00');
  await tap(page, 'Confirm');
  await see(page, 'Total owed');
  await tap(page, 'Undo');
  await see(page, 'Everything you owe, in one place');
});

test('a photo is read, a row is corrected, and a later import builds on it', async ({ page }) => {
  await openWith(page, [CARD], '/import');
  await chooseFile(page, 'Photos', {
    ...(await fileOf('ekstre.jpg', cardStatementPhoto(STATEMENT))),
    mimeType: 'image/jpeg',
  });
  await tap(page, 'Send');
  await expect(field(page, 'Period debt')).toHaveValue('4,745.50', { timeout: 120_000 });
  await tap(page, /484\.50/);
  await fill(page, { Amount: '480' });
  await tap(page, 'Done');
  await see(page, 'The rows come to ₺4.50 less than the total');
  await confirmAndLeaveCard(page);

  const summary = midPeriodPdf({ last4: '4821', asOf: TODAY, currentDebt: 7000, rows: [] });
  await upload(page, fileOf('ozet.pdf', summary), { first: false });
  await expect(field(page, 'Current debt')).toHaveValue('7,000');
  await confirmAndLeaveCard(page);
  await openHistory(page);
  await see(page, /A later import builds on this one/);
  await page.goto('/card/card');
  await see(page, '₺7,000.00', '₺6,845.50');
});

test('going back from a preview asks first once a row was changed', async ({ page }) => {
  await openWith(page, [CARD]);
  await upload(page, statementFile());
  await tap(page, /^Import YUVA/, 'checkbox');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await see(page, '3 new');
  await fill(page, { 'Minimum payment': '900' });
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await see(page, 'Let Kesedar do the typing');
});

test('the sample documents leave the sample card in agreement with its bank', async ({ page }) => {
  const files = sampleDocuments(TODAY, false);
  const sample = (name) => fileOf(name, files[name]());
  await openWith(page, sampleRecords(TODAY, false), '/debts');
  await upload(page, sample('card-statement.pdf'));
  await see(page, 'The rows add up to the period debt', /Your record: Çamaşır makinesi/);
  await confirmAndLeaveCard(page);
  await upload(page, sample('mid-period.pdf'), { first: false });
  await tap(page, 'Confirm');
  await seeFact(page, 'Difference', 'None');
});

test('a sale with no earlier buy asks for an opening position', async ({ page }) => {
  await page.goto('/');
  await upload(page, fundsFile(400));
  await see(page, 'This document sells 600 more than your records hold.');
  await tap(page, 'Confirm');
  await fill(page, { 'Unit cost': '1' });
  await tap(page, 'Done');
  await see(page, '3 new', '+₺850.00 realised');
  await tap(page, 'Confirm');
  await see(page, 'Document imported');
});

test('a failed upload keeps the file for Retry, and a wrong type never leaves', async ({
  page,
  stack,
}) => {
  await page.goto('/');
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/documents') && uploads.push(request));
  await upload(page, fileOf('notes.docx', 'hello'), { first: false });
  await see(page, /^This kind of file cannot be read/);
  expect(uploads).toEqual([]);

  await tap(page, 'Choose another');
  stack.switches.offline = true;
  const receipt = metalReceiptPdf({
    date: TODAY,
    side: 'buy',
    symbol: 'XAU',
    quantity: 10,
    unitPrice: 3000,
  });
  await chooseFile(page, 'Choose a file', await fileOf('dekont.pdf', receipt));
  await tap(page, 'Send');
  await see(page, 'dekont.pdf', /^The server could not be reached/);
  stack.switches.offline = false;
  await tap(page, 'Retry');
  await tap(page, 'Confirm');
  await see(page, '₺33,000.00', /\+₺2,940/);
});
