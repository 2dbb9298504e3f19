import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProjectMenuItems } from './useProjectMenuItems';
import { ANIMATION_DURATION_MS } from '../../constants/layout';
import type { Project } from '../../domain/records';
import { useGoBack } from '../../hooks/useGoBack';
import { IconButton } from '../ui/IconButton';
import { MenuButton } from '../ui/MenuButton';
import { Text } from '../ui/Text';

export const TITLE_BAR_HEIGHT = 56;

export function ResumeTitleBar({ project, isSolid }: { project: Project; isSolid: boolean }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const menuItems = useProjectMenuItems(project);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  const variant = isSolid ? 'bare' : 'overlay';

  return (
    <View style={[styles.bar, { paddingTop: insets.top, height: insets.top + TITLE_BAR_HEIGHT }]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { pointerEvents: isSolid ? 'auto' : 'none' }, fadeStyle]}
      >
        <View className="flex-1 justify-center bg-background pl-16 pr-28" style={{ paddingTop: insets.top }}>
          {isSolid && (
            <Text variant="title" numberOfLines={1}>
              {project.title}
            </Text>
          )}
        </View>
      </Animated.View>
      <IconButton icon={ArrowLeft01Icon} label="Back" variant={variant} className="mr-auto" onPress={goBack} />
      <IconButton
        icon={PencilEdit02Icon}
        label="Edit project"
        variant={variant}
        onPress={() => navigation.navigate('EditProject', { projectId: project.id })}
      />
      <MenuButton label="Project options" variant={variant} items={menuItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
});
