import { Header } from '../components/ui/Header';

export function ReportScreen() {
  return <Header title="Report" />;
}
