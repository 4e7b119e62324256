export * from './failure';
export { i18n } from './instance';
export * from './language';
export * from './unit';
export * from './useTranslation';
