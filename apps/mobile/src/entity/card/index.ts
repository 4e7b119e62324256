export { cardRoutes } from './model/routes';
export { useCardStandings } from './model/useCardStandings';
export { BalanceSideField } from './ui/BalanceSideField';
export { CardFields } from './ui/CardFields';
export { CardRow } from './ui/CardRow';
export { withRoutedCard, type CardProps } from './ui/withRoutedCard';
