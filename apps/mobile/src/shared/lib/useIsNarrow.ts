import { useWindowDimensions } from 'react-native';

const ROOM_FOR_COLUMNS = 340;

/** On a small phone or with large text, what stands side by side goes one under the other. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_COLUMNS;
}
