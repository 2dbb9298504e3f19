import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { getFieldError, type TextFieldName } from '../../domain/fieldSchemas';
import { MAX_LENGTH } from '../../domain/limits';
import { collapseWhitespace } from '../../domain/text';
import { useCurrentOverlay } from '../../hooks/useOverlay';

export interface TextSheetProps {
  title: string;
  label: string;
  /** Selects the validation rules. */
  fieldName: TextFieldName;
  placeholder?: string;
  initialText?: string;
  submitLabel?: string;
  /** Receives valid text with its whitespace collapsed. */
  onSubmit: (text: string) => void;
  /** Returns a user-facing error for text that passes the rules of `fieldName` but cannot be saved. */
  getExtraError?: (text: string) => string | null;
  /** The caller keeps the unsubmitted text, so dismissing does not ask first. */
  onChangeText?: (text: string) => void;
  children?: ReactNode;
}

/** A sheet that edits one line of text. */
export function TextSheet({
  title,
  label,
  fieldName,
  placeholder,
  initialText = '',
  submitLabel = 'Save',
  onSubmit,
  getExtraError,
  onChangeText,
  children,
}: TextSheetProps) {
  const { closeWithAction } = useCurrentOverlay();
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const cleanText = collapseWhitespace(text);
  const error = getFieldError(fieldName, cleanText) ?? getExtraError?.(cleanText) ?? null;

  function handleChangeText(newText: string) {
    setText(newText);
    onChangeText?.(newText);
  }

  function submitText() {
    setHasSubmitted(true);
    if (error === null) closeWithAction(() => onSubmit(cleanText));
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={onChangeText === undefined && text !== initialText}
      footer={<Button label={submitLabel} className="flex-1" onPress={submitText} />}
    >
      <TextField
        label={label}
        value={text}
        placeholder={placeholder}
        error={hasSubmitted || cleanText !== '' ? error : null}
        characterLimit={MAX_LENGTH[fieldName]}
        inputClassName="max-h-40"
        autoFocus
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitLine={submitText}
      />
      {children}
    </Sheet>
  );
}
