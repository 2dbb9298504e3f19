import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoTile } from './PhotoTile';
import { buildPhotoGrid, type PhotoGridItem } from '../../domain/photoGrid';
import type { Photo } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournal } from '../../hooks/useJournal';
import { CheckCircle } from '../ui/CheckCircle';
import { ScreenList } from '../ui/ScreenList';
import { Section } from '../ui/Section';

const COLUMN_COUNT = 3;

interface ProjectPhotoGridProps {
  projectId: string;
  /** Background of the sticky month headings; it must match the surface behind the grid. */
  backgroundClass: 'bg-background' | 'bg-sheet';
  selectedPhotoId?: string | null;
  emptyState?: ReactElement;
  onPressPhoto: (photo: Photo) => void;
}

/** All of a project's photos by month, newest first. */
export function ProjectPhotoGrid({
  projectId,
  backgroundClass,
  selectedPhotoId,
  emptyState,
  onPressPhoto,
}: ProjectPhotoGridProps) {
  const journal = useJournal();
  const { formatMonth } = useDateFormatter();
  const items = useMemo(() => buildPhotoGrid(journal, projectId, COLUMN_COUNT), [journal, projectId]);
  if (items.length === 0) return emptyState;

  function renderItem({ item }: { item: PhotoGridItem }) {
    if (item.type === 'month') {
      return (
        <View className={`px-4 py-2 ${backgroundClass}`}>
          <Section title={formatMonth(item.monthStart)} detail={formatCount(item.photoCount, 'photo')} />
        </View>
      );
    }
    return (
      <View className="flex-row px-[13px]">
        {item.photos.map((photo, columnIndex) => (
          <View key={columnIndex} className="w-1/3 p-[3px]">
            <PhotoTile
              photo={photo}
              label="Photo"
              className="aspect-square items-end p-1.5"
              onPress={() => onPressPhoto(photo)}
            >
              {photo.id === selectedPhotoId && <CheckCircle isChecked />}
            </PhotoTile>
          </View>
        ))}
      </View>
    );
  }

  return <ScreenList data={items} stickyType="month" renderItem={renderItem} />;
}
