import { useState } from 'react';
import { View } from 'react-native';

import type { OpenStep } from '../../domain/nextSteps';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useStores } from '../../hooks/useStores';
import { NextStepCard } from '../projects/NextStepCard';
import { NextStepSheet } from '../projects/NextStepSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface NextStepListProps {
  projectId: string;
  openSteps: OpenStep[];
  hasSessions: boolean;
  isReadOnly: boolean;
}

export function NextStepList({ projectId, openSteps, hasSessions, isReadOnly }: NextStepListProps) {
  const { services, projectActions, toastStore } = useStores();
  const { openOverlay } = useOverlayControls();
  const [isExpanded, setIsExpanded] = useState(false);

  const completeStep = useSingleTap((step: OpenStep) => {
    services.system.playHaptic('selection');
    toastStore.showSuccess('Step done', projectActions.completeStep(projectId, step));
  });

  function editStep(step: OpenStep | null) {
    openOverlay(
      <NextStepSheet initialText={step?.text} onSubmit={(text) => projectActions.setStepText(projectId, step, text)} />,
    );
  }

  if (openSteps.length === 0) {
    return isReadOnly ? null : (
      <NextStepCard
        isPlaceholder
        text={hasSessions ? 'What comes next?' : 'What comes first?'}
        onPress={() => editStep(null)}
      />
    );
  }

  const expandButton = (
    <Touchable
      aria-expanded={isExpanded}
      className="-ml-3 min-h-11 justify-center px-3.5"
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text variant="chip" color="accent" maxFontSizeMultiplier={1.3}>
        {isExpanded ? 'Less' : `+${openSteps.length - 1} more`}
      </Text>
    </Touchable>
  );

  return (
    <View className="gap-2">
      {(isExpanded ? openSteps : openSteps.slice(0, 1)).map((step, index) => (
        <NextStepCard
          key={step.nextStepId ?? projectId}
          label={index === 0 ? 'Next step' : 'After that'}
          text={step.text}
          onToggleDone={isReadOnly ? undefined : () => completeStep(step)}
          onPress={isReadOnly ? undefined : () => editStep(step)}
          action={index === 0 && openSteps.length > 1 && expandButton}
        />
      ))}
    </View>
  );
}
