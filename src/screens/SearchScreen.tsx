import { Header } from '../components/ui/Header';

export function SearchScreen() {
  return <Header title="Search" />;
}
