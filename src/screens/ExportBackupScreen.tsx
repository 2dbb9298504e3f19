import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ExportLayout } from '../components/backup/BackupLayout';
import { BackupProgress } from '../components/backup/BackupProgress';
import { EmptyExport } from '../components/backup/EmptyExport';
import { ExportProjectPicker } from '../components/backup/ExportProjectPicker';
import { ExportResult } from '../components/backup/ExportResult';
import { ExportSummary } from '../components/backup/ExportSummary';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Spinner } from '../components/ui/Spinner';
import { useStores } from '../hooks/useStores';
import { sumExportSizes } from '../lib/backup/exportContents';
import { createBackupExportStore } from '../store/backupExportStore';

export function ExportBackupScreen() {
  const stores = useStores();
  const [store] = useState(() => createBackupExportStore(stores));
  const { step, choices, needsParts } = useStore(store.state);

  useEffect(() => {
    void store.loadChoices();
    return store.releaseStore;
  }, [store]);

  switch (step.name) {
    case 'measuring':
      return (
        <ExportLayout>
          <View className="grow justify-center">
            <Spinner label="Counting your photos" />
          </View>
        </ExportLayout>
      );
    case 'selecting':
      if (choices.length === 0) return <EmptyExport />;
      if (needsParts)
        return <ExportProjectPicker choices={choices} onToggle={store.toggleProject} onExport={store.exportBackup} />;
      return <ExportSummary size={sumExportSizes(choices.map(({ size }) => size))} onExport={store.exportBackup} />;
    case 'exporting':
      return (
        <ExportLayout>
          <BackupProgress title="Making your backup" progress={step.progress} onCancel={store.cancelExport} />
        </ExportLayout>
      );
    case 'exported':
      return <ExportResult store={store} file={step.file} />;
    case 'failed':
      return (
        <ExportLayout actions={<Button label="Try again" className="flex-1" onPress={store.exportBackup} />}>
          <EmptyState illustration="error" title="The backup couldn’t be made" message={step.message} />
        </ExportLayout>
      );
  }
}
