import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { View } from 'react-native';

import { CATEGORY_SUGGESTIONS } from '../../domain/categories';
import { MAX_LENGTH } from '../../domain/limits';
import type { ProjectForm } from '../../hooks/useProjectForm';
import { useProjects } from '../../hooks/useProjects';
import { ChipButton } from '../ui/Chip';
import { TextField } from '../ui/TextField';

const MAX_SUGGESTION_COUNT = 10;

interface ProjectFieldsProps {
  form: ProjectForm;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function ProjectFields({ form, autoFocus, onSubmit }: ProjectFieldsProps) {
  const { input, errors, updateInput } = form;
  const usedCategories = useProjects().flatMap((project) => project.category ?? []);
  const suggestions = [...new Set([...usedCategories, ...CATEGORY_SUGGESTIONS])].slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <TextField
        label="Title"
        placeholder="What are you making?"
        value={input.title}
        error={errors.title}
        characterLimit={MAX_LENGTH.title}
        autoFocus={autoFocus}
        returnKeyType="done"
        onChangeText={(title) => updateInput({ title })}
        onSubmitEditing={onSubmit}
      />
      <TextField
        label="Category (optional)"
        placeholder="Pick one below or type your own"
        value={input.category}
        error={errors.category}
        characterLimit={MAX_LENGTH.category}
        returnKeyType="done"
        onChangeText={(category) => updateInput({ category })}
        onSubmitEditing={onSubmit}
      />
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {suggestions.map((category) => {
          const isSelected = category === input.category;
          return (
            <ChipButton
              key={category}
              role="checkbox"
              aria-checked={isSelected}
              label={category}
              tone={isSelected ? 'accent' : 'card'}
              icon={isSelected ? Tick02Icon : undefined}
              onPress={() => updateInput({ category: isSelected ? '' : category })}
            />
          );
        })}
      </View>
    </>
  );
}
