import type { Settings } from '../../settings';
import type { ActionSource } from '../actions/announcement';
import type { HistorySource } from '../history/published';
import type { QuoteSource } from '../quotes/track';
import { akbank } from './akbank';
import { albaraka } from './albaraka';
import { altinkaynakCurrencies, altinkaynakGold } from './altinkaynak';
import { borsaIstanbul } from './borsa-istanbul';
import { canlidovizBankHistory, canlidovizHistory, canlidovizPage } from './canlidoviz';
import { dovizcom } from './dovizcom';
import { dunyaKatilim } from './dunya-katilim';
import { enpara } from './enpara';
import { goldApi } from './gold-api';
import { hayatFinans } from './hayat-finans';
import { isYatirimHistory, isYatirimMarket, isYatirimSingle } from './is-yatirim';
import { isYatirimActions } from './is-yatirim-actions';
import { kuveytTurk } from './kuveyt-turk';
import { nasdaqTrader } from './nasdaq-trader';
import { tcmbToday } from './tcmb';
import { tefasHistory, tefasList } from './tefas';
import { truncgilV3, truncgilV4 } from './truncgil';
import { turkiyeFinans } from './turkiye-finans';
import { yahooActions, yahooHistory, yahooQuotes, yahooUsQuotes } from './yahoo';
import { yapiKredi } from './yapi-kredi';
import { ziraat } from './ziraat';

/** In order of preference. */
export const createQuoteSources = (settings: Settings): QuoteSource[] => [
  truncgilV4,
  truncgilV3,
  altinkaynakGold,
  altinkaynakCurrencies,
  canlidovizPage,
  goldApi('XAU', 'ounce-gold'),
  goldApi('XAG', 'ounce-silver'),
  tcmbToday,
  dovizcom('gold', 'gram-altin'),
  dovizcom('silver', 'gumus'),
  kuveytTurk(settings.KUVEYT_TURK_ROUTE),
  turkiyeFinans,
  hayatFinans,
  dunyaKatilim,
  enpara,
  akbank,
  albaraka,
  yapiKredi('gold', 'XAU'),
  yapiKredi('silver', 'XAG'),
  ziraat,
  isYatirimMarket,
  borsaIstanbul,
  yahooQuotes,
  isYatirimSingle,
  yahooUsQuotes,
  nasdaqTrader,
  tefasList('funds', 'YAT'),
  tefasList('pension', 'EMK'),
  tefasList('exchange-traded', 'BYF'),
  tefasList('property', 'GYF'),
  tefasList('venture', 'GSYF'),
];

/** In order of preference. */
export const HISTORY_SOURCES: HistorySource[] = [
  canlidovizHistory,
  canlidovizBankHistory,
  isYatirimHistory,
  yahooHistory,
  tefasHistory,
];

/** In order of preference. */
export const ACTION_SOURCES: ActionSource[] = [isYatirimActions, yahooActions];
