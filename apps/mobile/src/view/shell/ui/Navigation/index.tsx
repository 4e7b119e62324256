import { Stack } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { QuoteRunner } from '~/entity/quote';
import { PromptHost, SheetHost, TapShield, ToastHost } from '~/shared/ui';
import { AppLock } from '~/widget/app-lock';
import { Preferences } from '../Preferences';
import { SCENES } from '../Scene';

// From iOS 26 a swipe anywhere goes back, also one across a chart. This keeps it to the edge.
const SCREEN_OPTIONS = {
  headerShown: false,
  fullScreenGestureEnabled: false,
  presentation: SCENES.presentation,
};

export function Navigation({ background }: { background: ReactNode }) {
  const firstFrame = useDeferredValue(false, true);
  return (
    <Preferences>
      <AppLock>
        <SheetHost>
          <ToastHost>
            <Stack screenOptions={SCREEN_OPTIONS} screenLayout={SCENES.stacked} />
          </ToastHost>
          <TapShield />
          <PromptHost />
          {!firstFrame && (
            <>
              <QuoteRunner />
              {background}
            </>
          )}
        </SheetHost>
      </AppLock>
    </Preferences>
  );
}
