export { AboutView } from './ui/AboutView';
