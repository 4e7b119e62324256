import { sampleRecords } from '../../dev/sample';
import { NOW } from '../debts.records';
import { fill, inEveryAppearance, openWith, see, tap } from '../support';

const starting = (words) => new RegExp(`^${words.split(' (')[0]}`);

inEveryAppearance(
  'net worth',
  async ({ page, words: { common, debts, persons, worth }, shoot }) => {
    await page.clock.setSystemTime(NOW);
    await openWith(page, sampleRecords('2027-01-07', false));
    await see(page, worth.title);
    await shoot('net-worth-tile');
    await tap(page, starting(worth.title));
    await shoot('net-worth', { tall: true });
    await tap(page, starting(worth.classes.metals));
    await shoot('net-worth-records');
    await tap(page, common.back);

    await tap(page, starting(worth.asset.names.pension));
    await shoot('asset');
    await tap(page, worth.estimate.add);
    await shoot('asset-estimate');
    await page.goto('/asset/new');
    await see(page, worth.asset.kind);
    await shoot('asset-form');

    await page.goto('/debts');
    await see(page, debts.totalOwed);
    await shoot('debts-household', { tall: true });
    await tap(page, /^Teyzem/);
    await shoot('person');
    await tap(page, starting(persons.borrowed.label));
    await shoot('person-form');
    await tap(page, common.back);
    await tap(page, persons.repayment.add);
    await fill(page, { [persons.form.quantity]: '1' });
    await shoot('person-repayment');
  }
);
