export { AmountOffers } from './ui/AmountOffers';
