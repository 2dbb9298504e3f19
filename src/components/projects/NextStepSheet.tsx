import { TextSheet, type TextSheetProps } from '../ui/TextSheet';

export function NextStepSheet(props: Pick<TextSheetProps, 'initialText' | 'onSubmit' | 'onChangeText' | 'children'>) {
  return (
    <TextSheet
      title="Next step"
      label="What comes next?"
      fieldName="nextStep"
      placeholder="A line for when you come back"
      {...props}
    />
  );
}
