import type { ReactNode } from 'react';
import { UpgradeHost } from '@/components/pro/upgrade-host';
import { ReminderTapHost } from '@/components/reminders/reminder-tap-host';
import { FirstRunScreen } from '@/features/first-run/first-run-screen';
import { IncomingFiles } from '@/features/import/incoming-files';
import { RootLayout } from '@/features/navigation/root-layout';
import { ShiftEditorHost } from '@/features/shift-editor/shift-editor-host';

export default function Layout(): ReactNode {
  return (
    <RootLayout firstRun={<FirstRunScreen />}>
      <ShiftEditorHost />
      <UpgradeHost />
      <ReminderTapHost />
      <IncomingFiles />
    </RootLayout>
  );
}
