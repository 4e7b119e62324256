// Checks each code of a reading against the stocks and funds that the price sources list.
import type { Instrument } from '@kesedar/core/api';
import {
  isTradeReading,
  type Asset,
  type Reading,
  type ReadingWarning,
} from '@kesedar/core/document';
import { usStockId } from '@kesedar/core/market';
import { foldText } from '@kesedar/core/text';
import { memoize, once } from 'es-toolkit';
import { nameFinder } from './trade/names';

type Priced = Asset & { currency?: string };

/** A few TEFAS funds are dealt in dollars too, and many of their codes are also US tickers. */
const IN_DOLLARS = /\b(?:doviz|dolar|usd|eurobond)/;

/** TEFAS codes have three characters and BIST codes more. */
const kindOfCode = (symbol: string) => (symbol.length <= 3 ? 'fund' : 'stock');

/** Some brokers write ALTIN.S1 as ALTINS1. */
const undotted = (code: string) => code.replace('.', '');

function assetResolver(listings: readonly Instrument[], assets: readonly Priced[]) {
  const byCode = new Map(listings.map((listing) => [undotted(listing.symbol), listing]));
  const kindsListed = new Set(listings.map(({ kind }) => kind));
  const finder = once(() => memoize(nameFinder(listings)));
  const inDollars = new Set(
    assets.flatMap(({ symbol, currency }) => (currency === 'USD' ? symbol : []))
  );

  /** A name may open with its code, as in "THYAO TÜRK HAVA YOLLARI". */
  function byName(name: string) {
    const [code = '', ...rest] = name.split(' ');
    const coded = byCode.get(undotted(code));
    return finder()(name) ?? (coded && nameFinder([coded])(rest.join(' ')));
  }

  return <Row extends Priced>(asset: Row): { asset: Row; isUnknown: boolean } => {
    const { symbol, name, instrumentId, currency } = asset;
    if (instrumentId) return { asset, isUnknown: false };
    const listed = byCode.get(undotted(symbol));
    if (symbol && (currency ? currency === 'USD' : inDollars.has(symbol))) {
      const mayBeFund = listed?.kind === 'fund' && IN_DOLLARS.test(foldText(listed.name));
      return {
        asset: mayBeFund ? asset : { ...asset, instrumentId: usStockId(symbol) },
        isUnknown: mayBeFund,
      };
    }
    // One word in a column of codes may be a company's name: AKBANK.
    const found = listed ?? byName(name ?? (symbol.length > 4 ? symbol : ''));
    if (found)
      return {
        asset: { ...asset, symbol: found.symbol, instrumentId: found.id },
        isUnknown: false,
      };
    // While a source is down, its codes cannot be checked and are taken as printed.
    return { asset, isUnknown: !symbol || kindsListed.has(kindOfCode(symbol)) };
  };
}

export function withInstruments(reading: Reading, listings: () => readonly Instrument[]): Reading {
  if (!isTradeReading(reading) && reading.docType !== 'holdingList') return reading;
  const events = 'events' in reading ? reading.events : undefined;
  const resolve = assetResolver(listings(), [...reading.rows, ...(events ?? [])]);
  const warnings: ReadingWarning[] = [...reading.warnings];
  const resolved = <Row extends Priced>(assets: Row[], list: 'row' | 'event') =>
    assets.map(resolve).map(({ asset, isUnknown }, index) => {
      if (isUnknown) warnings.push({ code: 'unknown_code', [list]: index });
      return asset;
    });
  return isTradeReading(reading)
    ? {
        ...reading,
        rows: resolved(reading.rows, 'row'),
        events: events && resolved(events, 'event'),
        warnings,
      }
    : { ...reading, rows: resolved(reading.rows, 'row'), warnings };
}
