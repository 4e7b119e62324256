export { randomUUID as newId } from 'expo-crypto';
export * from './clock';
export * from './navigation';
export * from './presence';
export * from './queryClient';
export * from './useBackKey';
export * from './useIsNarrow';
