// The monthly rate in the head of a payment plan.
import { sortBy } from 'es-toolkit';
import { valuesOf, type Labelled } from '../layout/labels';
import { joinCells, overlapOf, type Line } from '../layout/lines';
import { headTerms } from './words';

interface LabelledRate {
  value: string;
  isYearly: boolean;
  /** Labelled only "Faiz", as a sum of interest may be too. */
  isBare: boolean;
}

/** In a picture a percent sign comes out as 90 or 96. */
const IN_RUNNING_TEXT =
  /(?<!(?:yillik|gecikme|temerrut) (?:akdi |))(?:(?:faiz|kar(?: payi?|)) orani|aylik faiz)(?![ :(]*yillik)[^\d]{0,14}(?:9[06](?=\d[.,])|)(\d\d?(?:[.,]\d+|))/;

const BARE_LABEL = /^(?:faiz|kar payi)[^a-z]*$/;
const SUM = /\b(?:tl|try)\b|₺|\d{3}[.,]\d|(?<![\d.,])\d{3}/;
const PLAIN_RATE = /^\d[.,]\d{1,4}$/;
const PERCENT = /^(?=.*%)\D*(\d(?:[.,]\d+|))[ %]*(?:\(?aylik\)?|)$/;
const ONE_NUMBER = /^\D*\d[\d.,]*(?:[^\d.,]\D*|)$/;
const TWO_RATES = /^\D*(\d[\d.,]*)[^\d.,]+(\d[\d.,]*)\D*$/;

export const isOfYear = (folded: string) => folded.includes('yillik') && !folded.includes('aylik');

/** A rate stands in its label's own cell, the next with a number, or the one under it. */
const labelledRates = (lines: readonly Line[]) =>
  lines.flatMap(({ cells }, index) =>
    cells.flatMap((label, column): LabelledRate[] => {
      const isBare = BARE_LABEL.test(label.folded.replace(/\b(?!^)(?:aylik|yillik)/g, ''));
      if (!isBare && headTerms(label.folded)[0]?.key !== 'monthlyRate') return [];
      const beside = cells.slice(column).find(({ text }) => /\d/.test(text));
      const cell = beside ?? lines[index + 1]?.cells.find((under) => overlapOf(under, label) > 0);
      if (!cell || (isBare && SUM.test(cell.folded))) return [];
      return [{ value: cell.folded, isYearly: isOfYear(label.folded + cell.folded), isBare }];
    })
  );

/** Of a month's rate and a year's, in either order, the year's is twelve times as much or more. */
function monthlyOf({ value, isYearly, isBare }: LabelledRate) {
  const rates = (TWO_RATES.exec(value)?.slice(1) ?? []).map((rate) => rate.replace(',', '.'));
  const [month, year] = rates.sort((one, other) => +one - +other);
  if (Math.round(Number(year) / Number(month)) >= 12) return month;
  if (isYearly) return undefined;
  return isBare && PLAIN_RATE.test(value) ? value : PERCENT.exec(value)?.[1];
}

export function monthlyRateIn(lines: readonly Line[], labels: readonly Labelled<string>[]) {
  const rates = sortBy(labelledRates(lines), [({ isBare }) => Number(isBare)]);
  if (rates.length > 0 && rates.every(({ value, isYearly }) => isYearly && ONE_NUMBER.test(value)))
    return undefined;
  const rate =
    rates.flatMap((labelled) => monthlyOf(labelled) ?? [])[0] ??
    valuesOf(labels, 'monthlyRate', ({ folded }) => PLAIN_RATE.exec(folded)?.[0])[0] ??
    IN_RUNNING_TEXT.exec(joinCells(lines.flatMap(({ cells }) => cells)).folded)?.[1];
  return rate === undefined ? undefined : Number(rate.replace(',', '.'));
}

export const hasBareRate = (lines: readonly Line[]) =>
  labelledRates(lines).some(
    ({ value, isBare, isYearly }) => isBare && !isYearly && /\d/.test(value)
  );
