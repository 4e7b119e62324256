import { useEffect } from 'react';
import { AlertRunner } from '~/entity/alert';
import { PendingRatesRunner } from '~/entity/holding';
import { RulesRunner } from '~/entity/rules';
import { loadCharts, loadGestures } from '~/shared/ui';
import { SyncRunner } from '~/widget/account';
import { ReminderRunner } from '~/widget/reminders';
import { useImportCleanup } from '../../model/useImportCleanup';
import { useInterruptionNotice } from '../../model/useInterruptionNotice';

/** What goes on unseen for as long as the app is open. */
export function BackgroundWork() {
  useImportCleanup();
  useInterruptionNotice();
  useEffect(() => void loadCharts().then(loadGestures), []);
  return (
    <>
      <AlertRunner />
      <RulesRunner />
      <PendingRatesRunner />
      <ReminderRunner />
      <SyncRunner />
    </>
  );
}
