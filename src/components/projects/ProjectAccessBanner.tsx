import Archive03Icon from '@hugeicons/core-free-icons/Archive03Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';

import type { ProjectAccess } from '../../domain/gates';
import { Banner } from '../ui/Banner';

export function ProjectAccessBanner({ access }: { access: ProjectAccess }) {
  if (access === 'writable') return null;
  if (access === 'archived') {
    return (
      <Banner
        icon={Archive03Icon}
        tone="card"
        title="Archived"
        message="Everything here is kept. Unarchive it to log more sessions."
      />
    );
  }
  return (
    <Banner
      icon={SquareLock02Icon}
      tone="issue"
      title="Read-only for now"
      message="The free plan logs sessions in your three most recent projects. Everything here is kept."
    />
  );
}
