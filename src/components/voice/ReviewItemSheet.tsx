import { getMaterialInput } from '../../domain/materialInput';
import {
  createMaterialItem,
  createTextItem,
  formatItem,
  getItemMaterial,
  getListItems,
  type VoiceItem,
  type VoiceListName,
} from '../../domain/voiceItems';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { NextStepSheet } from '../projects/NextStepSheet';
import { IssueSheet } from '../session/IssueSheet';
import { MaterialSheet } from '../session/MaterialSheet';
import { TextSheet } from '../ui/TextSheet';

interface ReviewItemSheetProps {
  review: VoiceReviewStore;
  listName: VoiceListName;
  /** The item to edit. Without it, the sheet adds one. */
  item?: VoiceItem;
}

export function ReviewItemSheet({ review, listName, item }: ReviewItemSheetProps) {
  const mode = item === undefined ? 'add' : 'edit';

  if (listName === 'materials') {
    return (
      <MaterialSheet
        mode={mode}
        projectId={review.projectId}
        initialInput={item && getMaterialInput(getItemMaterial(item))}
        addedNames={item ? [] : getListItems(review.state.getState().items, listName).map(({ text }) => text)}
        onSubmit={(material) => review.putItem(createMaterialItem(material), item?.id)}
      />
    );
  }

  const textProps = {
    initialText: item && formatItem(item),
    onSubmit: (text: string) => review.putItem(createTextItem(listName, text), item?.id),
  };
  if (listName === 'issues') return <IssueSheet mode={mode} {...textProps} />;
  if (listName === 'nextSteps') return <NextStepSheet {...textProps} />;
  return (
    <TextSheet
      title={mode === 'add' ? 'Add work' : 'Edit work'}
      submitLabel={mode === 'add' ? 'Add' : 'Save'}
      label="What did you get done?"
      fieldName="notes"
      {...textProps}
    />
  );
}
