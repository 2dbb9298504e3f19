import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';

import { Header } from '../ui/Header';

export function CaptureHeader({ projectTitle }: { projectTitle: string }) {
  return <Header title="Voice capture" subtitle={projectTitle} backIcon={Cancel01Icon} backLabel="Close" />;
}
