export * from './api/board';
export * from './model/productNames';
