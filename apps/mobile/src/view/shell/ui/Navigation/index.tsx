import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { PendingRatesRunner } from '~/entity/holding';
import { QuoteRunner } from '~/entity/quote';
import { PromptHost, ToastHost } from '~/shared/ui';
import { SyncRunner } from '~/widget/account';
import { AppLock } from '~/widget/app-lock';
import { ReminderRunner } from '~/widget/reminders';
import { Preferences } from '../Preferences';

export function Navigation() {
  return (
    <Preferences>
      <AppLock>
        <BottomSheetModalProvider>
          <Stack screenOptions={{ headerShown: false }} />
          <PromptHost />
          <QuoteRunner />
          <PendingRatesRunner />
          <ReminderRunner />
          <SyncRunner />
        </BottomSheetModalProvider>
        <ToastHost />
      </AppLock>
    </Preferences>
  );
}
