import { Header } from '../components/ui/Header';

export function SyncScreen() {
  return <Header title="Sync" />;
}
