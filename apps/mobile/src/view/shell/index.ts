export { Shell } from './ui/Shell';
export { TabLayout } from './ui/TabLayout';
