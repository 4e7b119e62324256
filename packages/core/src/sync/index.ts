export * from './account';
export * from './clock';
export * from './merge';
export * from './orphans';
export * from './overruled';
export * from './round';
export * from './settlement';
export * from './wire';
