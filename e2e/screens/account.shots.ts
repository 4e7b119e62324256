import { put } from '@kesedar/core/record';
import { inEveryAppearance, openWith, see, tap } from '../support';
import { askForCode, enterCode, newEmail, signInAs } from '../support/account';

const RECORDS = [
  put('Overdraft', { id: 'o', bank: 'Akbank', limit: 5e6, monthlyRate: '4.25', statementDay: 15 }),
  put('OverdraftDraw', { id: 'd1', overdraftId: 'o', amount: 2e6, date: '2027-01-02' }),
  put('OverdraftDraw', { id: 'd2', overdraftId: 'o', amount: 1e5, date: '2027-01-04' }),
];

const refuseEverything = (route) => {
  const { cursor, changes } = route.request().postDataJSON();
  const refused = changes.map((_, index) => ({ index, code: 'quota_exceeded' }));
  return route.fulfill({
    json: { cursor: `${cursor}`, changes: [], more: false, reset: false, refused },
  });
};

inEveryAppearance('account', async ({ page, stack, words: { account, common }, shoot }) => {
  const email = newEmail();
  const tapRow = (title) => tap(page, new RegExp(`^${title}`));
  await openWith(page, RECORDS, '/settings');
  await shoot('account-guest');
  await tap(page, account.signIn);
  await shoot('sign-in-email');
  await askForCode(page, email);
  const code = await stack.inbox.latestCode(email);
  await enterCode(page, code.slice(0, 3));
  await shoot('sign-in-code');
  await enterCode(page, `${code.slice(0, 5)}${(+code[5] + 1) % 10}`);
  await see(page, account.errors.unauthorised);
  await shoot('sign-in-wrong-code');
  await enterCode(page, code);
  await see(page, account.states.synced);
  await shoot('account', { tall: true });

  await tapRow(account.removal.all);
  await shoot('account-delete-where');
  await tapRow(account.removal.choices.everywhere.label);
  await shoot('account-delete-everywhere');
  await tap(page, common.cancel);

  await tap(page, account.signOut.action);
  await see(page, account.signOut.title);
  await tap(page, account.signOut.action);
  await signInAs(page, stack, newEmail('gulsum.nur.karaosmanoglu.ev.hesaplari'));
  await shoot('sign-in-kept-records');
  await page.route('/sync', refuseEverything);
  await tap(page, account.kept.upload);
  await see(page, account.states.waiting);
  await shoot('account-refused');
});
