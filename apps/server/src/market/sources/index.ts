import type { Settings } from '../../settings';
import type { HistorySource } from '../history/published';
import type { QuoteSource } from '../quotes/track';
import { altinkaynakCurrencies, altinkaynakGold } from './altinkaynak';
import { borsaIstanbul } from './borsa-istanbul';
import { canlidovizHistory, canlidovizPage } from './canlidoviz';
import { dovizcom } from './dovizcom';
import { dunyaKatilim } from './dunya-katilim';
import { enpara } from './enpara';
import { goldApi } from './gold-api';
import { hayatFinans } from './hayat-finans';
import { isYatirimHistory, isYatirimQuotes } from './is-yatirim';
import { kuveytTurk } from './kuveyt-turk';
import { tcmbToday } from './tcmb';
import { tefasHistory, tefasList } from './tefas';
import { tradingView } from './tradingview';
import { truncgilV3, truncgilV4 } from './truncgil';
import { turkiyeFinans } from './turkiye-finans';
import { yahooHistory, yahooQuotes } from './yahoo';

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
  tradingView,
  borsaIstanbul,
  yahooQuotes,
  isYatirimQuotes,
  tefasList('funds', 'YAT'),
  tefasList('pension', 'EMK'),
  tefasList('exchange-traded', 'BYF'),
  tefasList('property', 'GYF'),
  tefasList('venture', 'GSYF'),
];

/** In order of preference. */
export const HISTORY_SOURCES: HistorySource[] = [
  canlidovizHistory,
  yahooHistory,
  isYatirimHistory,
  tefasHistory,
];
