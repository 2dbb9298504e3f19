import { useStore } from 'zustand';

import type { SessionFormStore } from '../../store/sessionFormStore';
import { Button } from '../ui/Button';

export function SaveButton({ form, onPress }: { form: SessionFormStore; onPress: () => void }) {
  const isSaving = useStore(form.state, ({ status }) => status === 'saving');
  return <Button label="Save" isBusy={isSaving} className="flex-1" onPress={onPress} />;
}
