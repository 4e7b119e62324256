import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { PendingRatesRunner } from '~/entity/holding';
import { QuoteRunner } from '~/entity/quote';
import { PromptHost, ToastHost } from '~/shared/ui';
import { SyncRunner } from '~/widget/account';
import { ReminderRunner } from '~/widget/reminders';
import { Preferences } from '../Preferences';

export function Navigation() {
  return (
    <Preferences>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }} />
        <PromptHost />
        <QuoteRunner />
        <PendingRatesRunner />
        <ReminderRunner />
        <SyncRunner />
      </BottomSheetModalProvider>
      <ToastHost />
    </Preferences>
  );
}
