import { useState } from 'react';

import { getFieldError } from '../domain/fieldSchemas';
import { getChangedFields } from '../domain/records';
import { collapseWhitespace } from '../domain/text';

interface ProjectInput {
  title: string;
  category: string;
  nextStep: string;
  coverPhotoId: string | null;
}

export type ProjectForm = ReturnType<typeof useProjectForm>;

const TEXT_FIELD_NAMES = ['title', 'category', 'nextStep'] as const;

function parseProjectInput({ title, category, nextStep, coverPhotoId }: ProjectInput) {
  return {
    title: collapseWhitespace(title),
    category: collapseWhitespace(category) || null,
    nextStep: collapseWhitespace(nextStep),
    coverPhotoId,
  };
}

/** The state of New project and Edit project. */
export function useProjectForm(getInitialInput: () => ProjectInput) {
  const [initialInput] = useState(getInitialInput);
  const [input, setInput] = useState(initialInput);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const getError = (name: (typeof TEXT_FIELD_NAMES)[number]) => getFieldError(name, collapseWhitespace(input[name]));
  const values = parseProjectInput(input);
  const changedValues = getChangedFields(parseProjectInput(initialInput), values);

  /** Reveals the errors of empty fields, and returns whether the form is valid. */
  function validateForm(): boolean {
    setHasSubmitted(true);
    return TEXT_FIELD_NAMES.every((name) => getError(name) === null);
  }

  return {
    input,
    values,
    changedValues,
    hasChanges: Object.keys(changedValues).length > 0,
    errors: {
      title: hasSubmitted || values.title !== '' ? getError('title') : null,
      category: getError('category'),
      nextStep: getError('nextStep'),
    },
    updateInput: (fields: Partial<ProjectInput>) => setInput((current) => ({ ...current, ...fields })),
    validateForm,
  };
}
