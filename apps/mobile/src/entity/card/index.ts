export { cardRoutes } from './model/routes';
export { useCardFormat } from './model/useCardFormat';
export { useCardLedgers, useCardTotals } from './model/useCardLedgers';
export { BalanceSideField } from './ui/BalanceSideField';
export { CardFields } from './ui/CardFields';
export { CardRow } from './ui/CardRow';
export { CardTile } from './ui/CardTile';
export { NextDue } from './ui/NextDue';
export { withRoutedCard, type CardProps } from './ui/withRoutedCard';
