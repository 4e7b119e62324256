import { put } from '@kesedar/core/record';
import { offersReady } from '../../dev/sellers';
import { field, inEveryAppearance, openWith, see, tap } from '../support';

const rang = { at: new Date().toISOString(), price: '40.02' };
const records = [
  { subject: 'gram-gold', kind: 'above', level: '3500', side: 'bid' },
  { subject: 'bank:garanti-bbva:silver', kind: 'below', level: '30', side: 'ask' },
  { subject: 'stock:THYAO', kind: 'move', level: '9' },
  { subject: 'quarter-coin', kind: 'offer', level: '5200', method: 'transfer' },
  { subject: 'usd', kind: 'above', level: '40', side: 'ask', rang },
].map((alert) => put('PriceAlert', { id: alert.subject, ...alert }));

inEveryAppearance('alerts', async ({ page, stack, words: { alerts }, shoot }) => {
  await page.goto('/alerts');
  await see(page, alerts.empty.title);
  await shoot('alerts-empty');

  await offersReady(stack.url);
  await openWith(page, records, '/alerts');
  await see(page, alerts.waiting);
  await shoot('alerts');
  await tap(page, /^(Quarter|Çeyrek)/);
  await shoot('alert-offer');

  await page.goto('/instrument/gram-gold');
  await see(page, alerts.add);
  await shoot('instrument-alerts', { tall: true });
  await tap(page, alerts.add);
  await field(page, alerts.form.level.above).pressSequentially('3450');
  await shoot('alert-new');
});
