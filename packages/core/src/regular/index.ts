export {
  firstAnswersForm,
  moneyInHandForm,
  monthChangeForm,
  regularForm,
  regularFormValues,
} from './forms';
export { occurrencesOf, planMonthChange, type Occurrence } from './occurrences';
export {
  moneyInHandSchema,
  REGULAR_KINDS,
  regularChangeSchema,
  regularSchema,
  type MoneyInHand,
  type Regular,
} from './records';
