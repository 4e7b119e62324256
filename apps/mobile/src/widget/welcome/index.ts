export { Welcome } from './ui/Welcome';
