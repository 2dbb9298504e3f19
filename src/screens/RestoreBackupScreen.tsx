import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { RestoreLayout } from '../components/backup/BackupLayout';
import { BackupProgress } from '../components/backup/BackupProgress';
import { RestoreConfirmation } from '../components/backup/RestoreConfirmation';
import { RestoreError } from '../components/backup/RestoreError';
import { RestoreIntro } from '../components/backup/RestoreIntro';
import { RestoreResult } from '../components/backup/RestoreResult';
import { useStores } from '../hooks/useStores';
import { createBackupRestoreStore } from '../store/backupRestoreStore';

const STEP_TITLES = {
  checking: 'Checking your backup',
  restoring: 'Restoring your backup',
  invalid: 'Backup invalid',
  unreadable: 'The file couldn’t be opened',
  failed: 'The backup couldn’t be restored',
};

export function RestoreBackupScreen() {
  const stores = useStores();
  const [store] = useState(() => createBackupRestoreStore(stores));
  const { step } = useStore(store.state);

  useEffect(() => () => void store.cancelRestore(), [store]);

  switch (step.name) {
    case 'idle':
    case 'picking':
      return <RestoreIntro isPicking={step.name === 'picking'} onChoose={store.chooseBackup} />;
    case 'checking':
    case 'restoring':
      return (
        <RestoreLayout>
          <BackupProgress title={STEP_TITLES[step.name]} progress={step.progress} onCancel={store.cancelRestore} />
        </RestoreLayout>
      );
    case 'invalid':
    case 'unreadable':
      return (
        <RestoreError
          title={STEP_TITLES[step.name]}
          message={step.message}
          actionLabel={step.name === 'unreadable' ? 'Try again' : 'Choose another file'}
          onAction={store.chooseBackup}
        />
      );
    case 'previewing':
      return <RestoreConfirmation store={store} preview={step.preview} />;
    case 'saving':
      return (
        <RestoreLayout>
          <BackupProgress title={STEP_TITLES.restoring} progress={{ label: 'Saving', fraction: 1 }} />
        </RestoreLayout>
      );
    case 'restored':
      return <RestoreResult preview={step.preview} />;
    case 'failed':
      return (
        <RestoreError
          title={STEP_TITLES.failed}
          message={step.message}
          actionLabel="Try again"
          onAction={() => store.restoreBackup(step.preview)}
        />
      );
  }
}
