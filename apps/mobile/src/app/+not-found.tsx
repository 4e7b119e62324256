export { MissingScreen as default } from '~/shared/ui';
