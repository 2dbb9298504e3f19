import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import PaintBucketIcon from '@hugeicons/core-free-icons/PaintBucketIcon';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ReviewItemSheet } from './ReviewItemSheet';
import {
  formatItem,
  getItemError,
  getListItems,
  getWorkError,
  VOICE_LIST_NAMES,
  type VoiceItem,
  type VoiceListName,
} from '../../domain/voiceItems';
import { useOverlayControls } from '../../hooks/useOverlay';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { EntryRow } from '../session/EntryRow';
import { EntrySection } from '../session/EntrySection';
import { Banner } from '../ui/Banner';
import type { IconData } from '../ui/Icon';
import type { Tone } from '../ui/tones';

const LISTS: Record<VoiceListName, { title: string; typeName: string; icon: IconData; tone: Tone }> = {
  work: { title: 'Work done', typeName: 'Work', icon: Note01Icon, tone: 'neutral' },
  materials: { title: 'Materials', typeName: 'Material', icon: PaintBucketIcon, tone: 'material' },
  issues: { title: 'Issues', typeName: 'Issue', icon: Alert02Icon, tone: 'issue' },
  nextSteps: { title: 'Next steps', typeName: 'Next step', icon: Flag02Icon, tone: 'accent' },
};

function ReviewRow({ review, item }: { review: VoiceReviewStore; item: VoiceItem }) {
  const { openOverlay } = useOverlayControls();
  const { typeName, icon, tone } = LISTS[item.listName];
  const error = getItemError(item);
  const moveMenuItems = VOICE_LIST_NAMES.filter((listName) => listName !== item.listName).map((listName) => ({
    label: `Move to ${LISTS[listName].title}`,
    icon: LISTS[listName].icon,
    onPress: () => review.moveItem(item, listName),
  }));

  return (
    <EntryRow
      typeName={typeName}
      icon={error === null ? icon : AlertCircleIcon}
      tone={error === null ? tone : 'danger'}
      title={formatItem(item)}
      subtitle={error === null ? undefined : `${error} Tap to edit.`}
      extraMenuItems={moveMenuItems}
      onEdit={() => openOverlay(<ReviewItemSheet review={review} listName={item.listName} item={item} />)}
      onRemove={() => review.removeItem(item)}
    />
  );
}

export function ReviewList({ review, listName }: { review: VoiceReviewStore; listName: VoiceListName }) {
  const { openOverlay } = useOverlayControls();
  const items = useStore(
    review.state,
    useShallow((draft) => getListItems(draft.items, listName)),
  );
  const error = useStore(review.state, (draft) => (listName === 'work' ? getWorkError(draft.items) : null));
  const { title, typeName } = LISTS[listName];

  return (
    <>
      {error !== null && <Banner icon={AlertCircleIcon} tone="danger" title="Too long to save" message={error} />}
      <EntrySection
        title={title}
        addLabel={`Add ${typeName.toLowerCase()}`}
        emptyText={`No ${title.toLowerCase()}`}
        onAdd={() => openOverlay(<ReviewItemSheet review={review} listName={listName} />)}
      >
        {items.map((item) => (
          <ReviewRow key={item.id} review={review} item={item} />
        ))}
      </EntrySection>
    </>
  );
}
