export { randomUUID as newId } from 'expo-crypto';
export {
  currentDay,
  currentTime,
  serverTime,
  useClock,
  useNow,
  useServerNow,
  useToday,
} from './clock';
export { goBack } from './navigation';
export { onDemand } from './onDemand';
export { useIsOnline, watchPresence } from './presence';
export { queryClient } from './queryClient';
export { queryReader } from './queryReader';
export { useBackKey } from './useBackKey';
