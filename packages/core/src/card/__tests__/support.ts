import { cardStanding } from '../..';
import { anAccount } from '../../../../../dev/card-records';

export { aCard, aPayment, aSpend, aStatement } from '../../../../../dev/card-records';

export const standingOn = (today, records) => cardStanding(anAccount(records), today);
