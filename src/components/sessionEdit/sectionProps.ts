import type { SessionFormStore } from '../../store/sessionFormStore';

export interface SectionProps {
  form: SessionFormStore;
  isReadOnly: boolean;
}
