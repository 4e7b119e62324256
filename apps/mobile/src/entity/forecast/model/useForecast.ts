import type { CardHabit } from '@kesedar/core/card';
import { forecastOf } from '@kesedar/core/forecast';
import memoizeOne from 'memoize-one';
import { useDebtOverview } from '~/entity/debt';
import { useBook } from '~/shared/db';

const LAST = { full: memoizeOne(forecastOf), minimum: memoizeOne(forecastOf) };

export const useForecast = (habit: CardHabit) => LAST[habit](useBook(), useDebtOverview(), habit);
