export { randomUUID as newId } from 'expo-crypto';
export * from './clock';
export * from './navigation';
export * from './onDemand';
export * from './presence';
export * from './queryClient';
export * from './queryReader';
export * from './useBackKey';
