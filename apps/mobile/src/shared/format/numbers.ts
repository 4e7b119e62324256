import { groupDigits } from '@kesedar/core/form';
import {
  Big,
  CURRENCIES,
  MAX_DECIMALS,
  toDecimal,
  toLira,
  type Currency,
  type Kurus,
} from '@kesedar/core/money';
import type { Language } from '@kesedar/core/text';
import { i18n, unitName } from '../i18n';

const SYMBOLS: Record<Currency, string> = { TRY: '₺', USD: '$', EUR: '€' };
const HIDDEN = '••••';

interface Digits {
  decimals?: number;
  /** Further decimals are shown up to this many, where they are not zero. */
  maxDecimals?: number;
  /** Puts "+" before a gain. A loss always has its sign. */
  signed?: boolean;
}

export function numberFormats(language: Language, hidden: boolean) {
  function number(value: Big.BigSource, digits: Digits = {}, prefix = '') {
    const { decimals = 2, maxDecimals = decimals, signed } = digits;
    const rounded = toDecimal(value, Math.max(decimals, maxDecimals));
    const [whole = '', fraction = ''] = rounded.replace('-', '').split('.');
    const plain = [whole, fraction.padEnd(decimals, '0')].filter(Boolean).join('.');
    const sign = rounded.startsWith('-') ? '−' : signed && rounded !== '0' ? '+' : '';
    return sign + prefix + groupDigits(plain, language);
  }

  const money = (value: Big.BigSource, currency: Currency = 'TRY', digits?: Digits) =>
    hidden ? SYMBOLS[currency] + HIDDEN : number(value, digits, SYMBOLS[currency]);

  return {
    number,
    unitName: (unit: string) => unitName(unit, language),
    currencyOptions: CURRENCIES.map((value) => ({ value, label: unitName(value, language) })),
    /** The user's own money, which the eye button hides. */
    money,
    kurus: (amount: Kurus, digits?: Digits) => money(toLira(amount), 'TRY', digits),
    /** A public price, never hidden. Small ones keep the decimals that matter. */
    price: (value: Big.BigSource, currency: Currency = 'TRY', digits?: Digits) =>
      number(
        value,
        digits ?? { maxDecimals: new Big(value).abs().lt(100) ? 6 : 2 },
        SYMBOLS[currency]
      ),
    quantity: (value: Big.BigSource) =>
      hidden ? HIDDEN : number(value, { decimals: 0, maxDecimals: MAX_DECIMALS }),
    /** Takes 10 for ten per cent. */
    percent: (value: Big.BigSource, digits?: Digits) => {
      const precision = { decimals: 0, maxDecimals: 1, ...digits };
      return language === 'tr' ? number(value, precision, '%') : `${number(value, precision)}%`;
    },
    /** "29.0k", for labels over bars. */
    compactKurus: (amount: Kurus) => {
      if (hidden) return HIDDEN;
      const lira = new Big(toLira(amount));
      if (lira.abs().lt(999.5)) return number(lira, { decimals: 0 });
      const unit = lira.abs().lt(999_500) ? 'thousand' : 'million';
      const scaled = lira.times(unit === 'thousand' ? '1e-3' : '1e-6');
      const value = number(scaled, { decimals: scaled.abs().lt(99.95) ? 1 : 0 });
      return i18n.t(`compact.${unit}`, { value, lng: language });
    },
  };
}
