import { Header } from '../components/ui/Header';

export function UpgradeScreen() {
  return <Header title="Benchnote Pro" />;
}
