// How the sources write numbers and times.
import { addDays, daysBetween, ISTANBUL_OFFSET_MS, type Day } from '@kesedar/core/calendar';
import { isWorkingDay } from '@kesedar/core/regulation';
import { isoTime } from '@kesedar/server/market/time';
import { range } from 'es-toolkit';

const numberIn =
  (locale: string) =>
  (value: number, decimals = 2) =>
    value.toLocaleString(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });

export const turkish = numberIn('tr');
export const english = numberIn('en');

export const percentChange = ({ ask, close }: { ask: number; close: number }) =>
  (ask / close - 1) * 100;

export const istanbulClock = (at: number) => isoTime(at + ISTANBUL_OFFSET_MS).slice(11, 19);

export const seconds = (at: number) => Math.floor(at / 1000);

export const workingDays = (from: Day, to: Day) =>
  range(Math.max(0, daysBetween(from, to) + 1))
    .map((offset) => addDays(from, offset))
    .filter(isWorkingDay);

/** Every whole step between two instants, and then the later instant itself. */
export const ticks = (from: number, to: number, stepMs: number) => [
  ...range(Math.ceil(from / stepMs) * stepMs, to, stepMs),
  to,
];

export const htmlPage = (body: string) =>
  `<!DOCTYPE html><html lang="tr"><body>${body}</body></html>`;

export const htmlTable = (headings: string[], rows: string[][]) =>
  `<table data-sortable><thead><tr><th>${headings.join('</th><th>')}</th></tr></thead><tbody>${rows
    .map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`)
    .join('\n')}</tbody></table>`;
