import type { CardLedger } from '@kesedar/core/card';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { MissingScreen } from '~/shared/ui';
import { useCardLedgers } from '../../model/useCardLedgers';

export interface CardProps {
  ledger: CardLedger;
}

/** Gives a screen the ledger of the card in its address, or says that the card is gone. */
export const withRoutedCard = (CardScreen: ComponentType<CardProps>) =>
  function RoutedCard() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const ledger = useCardLedgers().find(({ card }) => card.id === id);
    return ledger ? <CardScreen ledger={ledger} /> : <MissingScreen />;
  };
