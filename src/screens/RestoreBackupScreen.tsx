import { Header } from '../components/ui/Header';

export function RestoreBackupScreen() {
  return <Header title="RestoreBackup" />;
}
