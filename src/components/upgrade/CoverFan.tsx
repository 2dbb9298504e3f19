import { View } from 'react-native';

import { FLOATING_SHADOW } from '../../constants/colors';
import { useProjects } from '../../hooks/useProjects';
import { CategoryArtwork } from '../illustrations/CategoryArtwork';
import { ProjectCover } from '../projects/ProjectCover';

/** In drawing order, so the most recent project is on top. `offsetRatio` is relative to the size of a cover. */
const SLOTS = [
  { projectIndex: 1, fallbackCategory: 'Sewing', offsetRatio: -0.76, rotate: '-9deg', scale: 0.86 },
  { projectIndex: 2, fallbackCategory: 'Woodwork', offsetRatio: 0.76, rotate: '9deg', scale: 0.86 },
  { projectIndex: 0, fallbackCategory: 'Scale model', offsetRatio: 0, rotate: '0deg', scale: 1 },
];
const COVER_ASPECT_RATIO = 0.88;

/** The covers of the three most recently used projects. Category artwork fills the slots that have no project. */
export function CoverFan({ height }: { height: number }) {
  const projects = useProjects();
  const width = height * COVER_ASPECT_RATIO;

  return (
    <View aria-hidden className="items-center" style={{ height }}>
      {SLOTS.map(({ projectIndex, fallbackCategory, offsetRatio, rotate, scale }) => {
        const project = projects[projectIndex];
        const translateY = (height * (1 - scale)) / 3;
        const transform = [{ translateX: width * offsetRatio }, { translateY }, { rotate }, { scale }];
        return (
          <View
            key={projectIndex}
            className="absolute rounded-[20px] bg-on-primary p-1"
            style={{ ...FLOATING_SHADOW, width, height, transform }}
          >
            <View className="flex-1 overflow-hidden rounded-card">
              {project ? (
                <ProjectCover project={project} className="flex-1" frameAspectRatio={COVER_ASPECT_RATIO} />
              ) : (
                <CategoryArtwork category={fallbackCategory} />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
