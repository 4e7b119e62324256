export { useIsNewcomer, Welcome } from './ui/Welcome';
