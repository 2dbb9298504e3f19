import { TextSheet, type TextSheetProps } from '../ui/TextSheet';

type IssueSheetProps = Pick<TextSheetProps, 'initialText' | 'onSubmit' | 'onChangeText'> & { mode: 'add' | 'edit' };

export function IssueSheet({ mode, ...props }: IssueSheetProps) {
  return (
    <TextSheet
      title={mode === 'add' ? 'Add issue' : 'Edit issue'}
      submitLabel={mode === 'add' ? 'Add' : 'Save'}
      label="What needs fixing?"
      fieldName="issue"
      placeholder="A gap, a run, a dropped stitch…"
      {...props}
    />
  );
}
