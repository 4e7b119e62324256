import { cardLedgers, cardTotals, type CardLedger } from '@kesedar/core/card';
import { useQuotes } from '~/entity/quote';
import { useBook } from '~/shared/db';
import { useToday } from '~/shared/lib';

/** Every card's figures, by name. They roll over at midnight with the app open. */
export const useCardLedgers = () => cardLedgers(useBook(), useToday());

/** A card's debt and limit with its dollars and euros at the live rate. */
export const useCardTotals = (ledger: CardLedger) => cardTotals(ledger, useQuotes());
