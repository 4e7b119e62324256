export {
  currencySchema,
  daySchema,
  decimalSchema,
  instantSchema,
  instrumentIdSchema,
  kurusSchema,
  languageSchema,
  positiveDecimalSchema,
} from './values';
