import { cardLedger } from '..';
import { anAccount } from '../../../../../dev/card-records';

export { aCard, aPayment, aSpend, aStatement } from '../../../../../dev/card-records';

export const ledgerOn = (today, records) => cardLedger(anAccount(records), today);
