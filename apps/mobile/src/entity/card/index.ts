export { cardRoutes } from './model/routes';
export { useCardFormat } from './model/useCardFormat';
export { useCardLedgers, useCardTotals } from './model/useCardLedgers';
export { CardRow } from './ui/CardRow';
export { CardTile } from './ui/CardTile';
export { NextDue } from './ui/NextDue';
export { withRoutedCard, type CardProps } from './ui/withRoutedCard';
export { useSpendDate } from './model/useSpendDate';
