export { NetWorthCard } from './ui/NetWorthCard';
