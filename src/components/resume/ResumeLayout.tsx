import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoHeader } from './PhotoHeader';
import { ResumeTitleBar, TITLE_BAR_HEIGHT } from './ResumeTitleBar';
import type { Photo, Project } from '../../domain/records';
import { usePhotoUriLookup } from '../../hooks/usePhotoUri';
import { ScreenScrollView } from '../ui/ScreenScrollView';

const PANEL_OVERLAP = 28;
const MIN_HEADER_HEIGHT = 180;
const HEADER_HEIGHT_RATIO = 0.255;

function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

interface ResumeLayoutProps {
  project: Project;
  headerPhotos: readonly Photo[];
  children: ReactNode;
}

/** A photo header under a rounded panel, with a title bar that turns solid once the header has scrolled away. */
export function ResumeLayout({ project, headerPhotos, children }: ResumeLayoutProps) {
  const insets = useSafeAreaInsets();
  const getPhotoUri = usePhotoUriLookup();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const headerHeight = Math.max(MIN_HEADER_HEIGHT, Math.round(useWindowDimensions().height * HEADER_HEIGHT_RATIO));
  const collapseOffset = headerHeight - PANEL_OVERLAP - TITLE_BAR_HEIGHT;
  const localPhotos = useMemo(
    () => headerPhotos.filter(({ id }) => getPhotoUri(id) !== null),
    [headerPhotos, getPhotoUri],
  );

  return (
    <>
      {localPhotos.length > 0 && !isCollapsed && <LightStatusBar />}
      <ResumeTitleBar project={project} isSolid={isCollapsed} />
      <ScreenScrollView
        contentClassName=""
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
      >
        <PhotoHeader
          project={project}
          photos={localPhotos}
          missingPhotoCount={headerPhotos.length - localPhotos.length}
          height={insets.top + headerHeight}
        />
        <View className="grow gap-3 rounded-t-sheet bg-background px-4 pt-4" style={{ marginTop: -PANEL_OVERLAP }}>
          {children}
        </View>
      </ScreenScrollView>
    </>
  );
}
