import { Header } from '../components/ui/Header';

export function PrivacyScreen() {
  return <Header title="Privacy" />;
}
