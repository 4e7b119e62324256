import { writeBackup } from '@kesedar/core/backup';
import { EMPTY_BOOK } from '@kesedar/core/book';
import { planTransactions } from '@kesedar/core/portfolio';
import { put } from '@kesedar/core/record';
import { chooseFile, inEveryAppearance, openWith, see, tap } from '../support';
import { newEmail, signInAs } from '../support/account';

const holding = { type: 'gold-physical', instrumentId: 'quarter-gold' };
const terms = {
  side: 'buy',
  date: '2026-06-01',
  quantity: '6',
  unitPrice: '5200',
  currency: 'TRY',
};
const rates = { usdTry: '40', eurTry: '45' };
const [HOLDING, COINS] = planTransactions(
  EMPTY_BOOK,
  [{ id: 'coins', holding, terms: { ...terms, ...rates } }],
  0
);
const OVERDRAFT = put('Overdraft', {
  id: 'o',
  bank: 'Akbank',
  limit: 5e6,
  monthlyRate: '4.25',
  statementDay: 15,
});
const DRAW = put('OverdraftDraw', { id: 'd', overdraftId: 'o', amount: 2e6, date: '2027-01-02' });
const RECORDS = [HOLDING, COINS, OVERDRAFT, DRAW];

const fromElsewhere = ({ entity, id, data: { id: _, ...data } }, minutes, fields) => ({
  entity,
  id,
  updatedAt: new Date(Date.now() + minutes * 60_000).toISOString(),
  deleted: !fields,
  data: fields ? { ...data, ...fields } : {},
});

inEveryAppearance('sync', async ({ page, stack, words: { account, backup, common }, shoot }) => {
  const counted = (text, count) => text.replace('{{count}}', count);
  const arriving = [
    fromElsewhere(COINS, -30, { quantity: '9', unitPrice: '5150' }),
    fromElsewhere(OVERDRAFT, 30),
    fromElsewhere({ entity: 'Yacht', id: 'y', data: {} }, 0, {}),
  ];
  await page.route('/sync', (route) => {
    const deferred = arriving.length > 0 ? [...RECORDS.keys()] : [];
    const changes = arriving.splice(0);
    return route.fulfill({
      json: { cursor: '1', changes, deferred, more: false, reset: false, refused: [] },
    });
  });
  await openWith(page, RECORDS, '/settings');
  await signInAs(page, stack, newEmail());
  await see(page, account.states.synced);
  await shoot('account-notices');
  await tap(page, common.tabs.index, 'tab');
  await shoot('sync-alerts');
  await tap(page, counted(account.alerts.overruled_other, 2));
  await shoot('overwritten');
  await tap(page, account.overruled.putBack);
  await see(page, account.overruled.done);
  await tap(page, account.overruled.leave);
  await see(page, account.overruled.none);

  await page.goto('/backup');
  const buffer = Buffer.from(writeBackup(RECORDS.slice(0, 3), {}, Date.parse('2026-12-01')));
  await chooseFile(page, new RegExp(`^${backup.restore}`), {
    name: 'a.json',
    mimeType: '',
    buffer,
  });
  await tap(page, backup.preview.rollBack, 'switch');
  await shoot('backup-roll-back');
});
