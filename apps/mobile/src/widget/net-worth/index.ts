export { useNetWorth } from './model/useNetWorth';
export { NetWorthCard } from './ui/NetWorthCard';
