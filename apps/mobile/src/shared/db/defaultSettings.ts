import type { Settings } from './settings';

export const DEFAULT_SETTINGS: Settings = {
  displayCurrency: 'TRY',
  language: 'system',
  theme: 'system',
  reminderLeadDays: 2,
  favourites: [],
  amountsHidden: false,
  textSize: 1,
  appLock: false,
  welcomed: false,
  importConsented: false,
  sheetColumns: [],
};
