import type { SearchStore } from '../../store/searchStore';

export interface SearchProps {
  search: SearchStore;
}
