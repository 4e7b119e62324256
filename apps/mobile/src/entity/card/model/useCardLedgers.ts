import { cardLedgers } from '@kesedar/core/card';
import { useBook } from '~/shared/db';
import { useToday } from '~/shared/lib';

/** Every card's figures, by name. They roll over at midnight with the app open. */
export const useCardLedgers = () => cardLedgers(useBook(), useToday());
