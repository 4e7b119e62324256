import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const SLOP = 8;
const HOLD_MS = 200;

/** Long enough to read what a finger was covering. */
const LINGER_MS = 1500;

/** Where a sideways slide, hold, tap or mouse points. A vertical slide is left to scroll the page. */
export function useScrub() {
  const [pointer, setPointer] = useState<{ x: number; lifted?: boolean }>();

  useEffect(() => {
    if (!pointer?.lifted) return undefined;
    const timer = setTimeout(() => setPointer(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [pointer]);

  const gesture = useMemo(() => {
    const move = ({ x }: { x: number }) => setPointer({ x });
    const lift = ({ x }: { x: number }) => setPointer({ x, lifted: true });
    const drag = () => Gesture.Pan().runOnJS(true).onStart(move).onUpdate(move).onEnd(lift);
    return Gesture.Simultaneous(
      Gesture.Hover().runOnJS(true).onStart(move).onUpdate(move).onEnd(lift),
      Gesture.Race(
        drag().activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]),
        drag().activateAfterLongPress(HOLD_MS),
        Gesture.Tap().runOnJS(true).maxDistance(SLOP).onEnd(lift)
      )
    );
  }, []);

  return { x: pointer?.x, gesture };
}
