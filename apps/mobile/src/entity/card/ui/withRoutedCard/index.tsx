import type { CardStanding } from '@kesedar/core';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { MissingScreen } from '~/shared/ui';
import { useCardStandings } from '../../model/useCardStandings';

export interface CardProps {
  standing: CardStanding;
}

/** Gives a screen the standing of the card in its address, or says that the card is gone. */
export const withRoutedCard = (CardScreen: ComponentType<CardProps>) =>
  function RoutedCard() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const standing = useCardStandings().find(({ card }) => card.id === id);
    return standing ? <CardScreen standing={standing} /> : <MissingScreen />;
  };
