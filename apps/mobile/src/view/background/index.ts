export { BackgroundWork } from './ui/BackgroundWork';
