import { Header } from '../components/ui/Header';

export function ExportBackupScreen() {
  return <Header title="ExportBackup" />;
}
