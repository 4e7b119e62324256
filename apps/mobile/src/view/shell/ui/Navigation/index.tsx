import { Stack } from 'expo-router';
import { useDeferredValue } from 'react';
import { AlertRunner } from '~/entity/alert';
import { PendingRatesRunner } from '~/entity/holding';
import { QuoteRunner } from '~/entity/quote';
import { RulesRunner } from '~/entity/rules';
import { PromptHost, SheetHost, ToastHost } from '~/shared/ui';
import { SyncRunner } from '~/widget/account';
import { AppLock } from '~/widget/app-lock';
import { ReminderRunner } from '~/widget/reminders';
import { useImportCleanup } from '../../model/useImportCleanup';
import { useInterruptionNotice } from '../../model/useInterruptionNotice';
import { Preferences } from '../Preferences';

// From iOS 26 a swipe anywhere goes back, also one across a chart. This keeps it to the edge.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function Navigation() {
  useInterruptionNotice();
  useImportCleanup();
  const firstFrame = useDeferredValue(false, true);
  return (
    <Preferences>
      <AppLock>
        <SheetHost>
          <ToastHost>
            <Stack screenOptions={SCREEN_OPTIONS} />
          </ToastHost>
          <PromptHost />
          {!firstFrame && (
            <>
              <QuoteRunner />
              <AlertRunner />
              <RulesRunner />
              <PendingRatesRunner />
              <ReminderRunner />
              <SyncRunner />
            </>
          )}
        </SheetHost>
      </AppLock>
    </Preferences>
  );
}
