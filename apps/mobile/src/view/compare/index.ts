export { CompareView } from './ui/CompareView';
