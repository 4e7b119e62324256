export { cardRoutes } from './model/routes';
export { useCardLedgers } from './model/useCardLedgers';
export { BalanceSideField } from './ui/BalanceSideField';
export { CardFields } from './ui/CardFields';
export { CardRow } from './ui/CardRow';
export { withRoutedCard, type CardProps } from './ui/withRoutedCard';
