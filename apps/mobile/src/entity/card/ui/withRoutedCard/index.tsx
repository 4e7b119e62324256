import { balanceIn, FOREIGN_CURRENCIES, type CardLedger } from '@kesedar/core/card';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ComponentType } from 'react';
import { MissingScreen } from '~/shared/ui';
import { useCardLedgers } from '../../model/useCardLedgers';

export interface CardProps {
  ledger: CardLedger;
}

/** Gives a screen the ledger of the card and currency in its address, or says that the card is gone. */
export const withRoutedCard = (CardScreen: ComponentType<CardProps>) =>
  function RoutedCard() {
    const params = useLocalSearchParams<{ id: string; currency?: string }>();
    const currency = FOREIGN_CURRENCIES.find((known) => known === params.currency);
    const inLira = useCardLedgers().find(({ card }) => card.id === params.id);
    const ledger = useMemo(() => inLira && balanceIn(inLira, currency), [inLira, currency]);
    return ledger ? <CardScreen ledger={ledger} /> : <MissingScreen />;
  };
