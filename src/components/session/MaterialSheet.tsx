import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { MaterialSuggestions } from './MaterialSuggestions';
import { MAX_LENGTH } from '../../domain/limits';
import {
  EMPTY_MATERIAL_INPUT,
  getMaterialInputErrors,
  parseMaterialInput,
  type MaterialInput,
} from '../../domain/materialInput';
import type { MaterialFields } from '../../domain/materials';
import { hasChangedFields } from '../../domain/records';
import { useCurrentOverlay } from '../../hooks/useOverlay';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FieldError, TextField, type TextInputRef } from '../ui/TextField';

/** The decimal keypads have no slash for a fraction, and Android has no `numbers-and-punctuation`. */
const QUANTITY_KEYBOARD_TYPE = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

interface MaterialSheetProps {
  mode: 'add' | 'edit';
  /** This project's materials are suggested first. */
  projectId: string;
  initialInput?: MaterialInput;
  /** Names already in the session, whose suggestions appear as added. */
  addedNames?: readonly string[];
  /** In `add` mode, also called for each suggestion that is added with one tap. */
  onSubmit: (material: MaterialFields) => void;
  /** The caller keeps the unsubmitted input, so dismissing does not ask first. */
  onChangeInput?: (input: MaterialInput) => void;
}

export function MaterialSheet({
  mode,
  projectId,
  initialInput = EMPTY_MATERIAL_INPUT,
  addedNames = [],
  onSubmit,
  onChangeInput,
}: MaterialSheetProps) {
  const { closeOverlay, closeWithAction } = useCurrentOverlay();
  const quantityRef = useRef<TextInputRef>(null);
  const [input, setInput] = useState(initialInput);
  const [quickAddedNames, setQuickAddedNames] = useState<string[]>([]);
  const [showsErrors, setShowsErrors] = useState(initialInput.name !== '');
  const errors = showsErrors ? getMaterialInputErrors(input) : null;
  const isDone = quickAddedNames.length > 0 && !hasChangedFields(EMPTY_MATERIAL_INPUT, input);
  const submitLabel = mode === 'add' ? 'Add' : 'Save';

  function updateInput(fields: Partial<MaterialInput>) {
    const newInput = { ...input, ...fields };
    setInput(newInput);
    setShowsErrors(false);
    onChangeInput?.(newInput);
  }

  function submitInput() {
    const material = parseMaterialInput(input);
    if (material !== null) closeWithAction(() => onSubmit(material));
    else if (isDone) closeOverlay();
    else setShowsErrors(true);
  }

  /** Adds the material at once if nothing is typed; otherwise completes the name and recalls the unit. */
  function selectSuggestion({ materialName, unit }: MaterialFields, isAdded: boolean) {
    if (mode === 'edit' || hasChangedFields(EMPTY_MATERIAL_INPUT, input)) {
      updateInput({ name: materialName, unit: input.unit || (unit ?? '') });
      quantityRef.current?.focus();
    } else if (!isAdded) {
      setQuickAddedNames([...quickAddedNames, materialName]);
      setShowsErrors(false);
      onSubmit({ materialName, quantity: null, unit });
    }
  }

  return (
    <Sheet
      title={mode === 'add' ? 'Add material' : 'Edit material'}
      hasUnsavedChanges={onChangeInput === undefined && hasChangedFields(initialInput, input)}
    >
      <TextField
        label="Name"
        placeholder="Paint, glue, yarn…"
        value={input.name}
        error={errors?.name}
        characterLimit={MAX_LENGTH.materialName}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(name) => updateInput({ name })}
        onSubmitEditing={submitInput}
      />
      <MaterialSuggestions
        projectId={projectId}
        query={input.name}
        addedNames={[...addedNames, ...quickAddedNames]}
        onSelect={selectSuggestion}
      />
      <View className="flex-row items-end gap-2">
        <TextField
          ref={quantityRef}
          label="Quantity"
          value={input.quantity}
          isInvalid={Boolean(errors?.quantity)}
          className="flex-1"
          keyboardType={QUANTITY_KEYBOARD_TYPE}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(quantity) => updateInput({ quantity })}
          onSubmitEditing={submitInput}
        />
        <TextField
          label="Unit"
          value={input.unit}
          isInvalid={Boolean(errors?.unit)}
          className="flex-1"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(unit) => updateInput({ unit })}
          onSubmitEditing={submitInput}
        />
        <View className="flex-1">
          <Button label={isDone ? 'Done' : submitLabel} className="!min-h-[52px]" onPress={submitInput} />
        </View>
      </View>
      <FieldError message={errors?.quantity ?? errors?.unit} />
    </Sheet>
  );
}
