import FolderOpenIcon from '@hugeicons/core-free-icons/FolderOpenIcon';
import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';

import { BackupHeading } from './BackupHeading';
import { RestoreLayout } from './BackupLayout';
import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function RestoreIntro({ isPicking, onChoose }: { isPicking: boolean; onChoose: () => void }) {
  return (
    <RestoreLayout
      actions={
        <Button label="Choose file" icon={FolderOpenIcon} isBusy={isPicking} className="flex-1" onPress={onChoose} />
      }
    >
      <BackupHeading
        graphic={<Illustration name="backup" width={200} />}
        title="Restore or check a backup"
        message="Choose a zip file that Benchnote exported, on this phone or another."
      />
      <ListGroup>
        <ListRow
          title="The whole file is checked first"
          leading={<IconTile icon={SecurityCheckIcon} tone="success" />}
        />
        <ListRow title="You see what will change" leading={<IconTile icon={ViewIcon} tone="material" />} />
        <ListRow title="Nothing on this phone is deleted" leading={<IconTile icon={Tick02Icon} />} />
      </ListGroup>
    </RestoreLayout>
  );
}
