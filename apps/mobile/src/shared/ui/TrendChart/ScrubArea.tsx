import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Pointer } from './useScrub';

const SLOP = 8;
const HOLD_MS = 200;

/** Tells where a sideways slide, hold, tap or mouse points. A vertical slide scrolls the page. */
export const ScrubArea = memo(function ScrubArea({ onPoint }: { onPoint: (at: Pointer) => void }) {
  const move = ({ x }: Pointer) => onPoint({ x });
  const lift = ({ x }: Pointer) => onPoint({ x, lifted: true });
  const drag = () => Gesture.Pan().runOnJS(true).onStart(move).onUpdate(move).onEnd(lift);
  const gesture = Gesture.Simultaneous(
    Gesture.Hover().runOnJS(true).onStart(move).onUpdate(move).onEnd(lift),
    Gesture.Race(
      drag().activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]),
      drag().activateAfterLongPress(HOLD_MS),
      Gesture.Tap().runOnJS(true).maxDistance(SLOP).onEnd(lift)
    )
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
});
