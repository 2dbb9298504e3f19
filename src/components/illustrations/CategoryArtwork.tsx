import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ElectronicsMotif } from './motifs/ElectronicsMotif';
import { GeneralMotif } from './motifs/GeneralMotif';
import { HomeDiyMotif } from './motifs/HomeDiyMotif';
import { KnittingMotif } from './motifs/KnittingMotif';
import { MiniaturesMotif } from './motifs/MiniaturesMotif';
import { PotteryMotif } from './motifs/PotteryMotif';
import { ScaleModelMotif } from './motifs/ScaleModelMotif';
import { SewingMotif } from './motifs/SewingMotif';
import { WoodworkMotif } from './motifs/WoodworkMotif';
import { type Craft, getCraft } from '../../domain/categories';
import { useColors } from '../../hooks/useColors';

interface CraftArtwork {
  /** Draws into a 120 x 120 viewBox. */
  Motif: ComponentType;
  tone: 'accent' | 'material' | 'issue' | 'success';
}

const CRAFT_ARTWORK: Record<Craft, CraftArtwork> = {
  scaleModel: { Motif: ScaleModelMotif, tone: 'material' },
  miniatures: { Motif: MiniaturesMotif, tone: 'accent' },
  woodwork: { Motif: WoodworkMotif, tone: 'issue' },
  sewing: { Motif: SewingMotif, tone: 'success' },
  knitting: { Motif: KnittingMotif, tone: 'accent' },
  electronics: { Motif: ElectronicsMotif, tone: 'success' },
  pottery: { Motif: PotteryMotif, tone: 'issue' },
  homeDiy: { Motif: HomeDiyMotif, tone: 'material' },
  general: { Motif: GeneralMotif, tone: 'accent' },
};

const GRID_SPACING = 28;
const GRID_LINE_COUNT = 50;
const GRID_SIZE = GRID_SPACING * GRID_LINE_COUNT;
const GRID_PATH = Array.from({ length: GRID_LINE_COUNT }, (_, index) => {
  const offset = (index + 0.5) * GRID_SPACING;
  return `M${offset} 0v${GRID_SIZE}M0 ${offset}h${GRID_SIZE}`;
}).join('');

// In points, not relative to the parent: the disc covers the whole grid at thumbnail sizes.
const DISC_RADIUS = 66;

/** The cover of a project without photos. Fills its parent, which sets the size and clips the corners. */
export function CategoryArtwork({ category }: { category: string | null }) {
  const colors = useColors();
  const { Motif, tone } = CRAFT_ARTWORK[getCraft(category)];
  const tintColor = colors[`${tone}-tint`];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: tintColor }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Path d={GRID_PATH} fill="none" stroke={colors[tone]} strokeOpacity={0.11} />
          <Circle cx="50%" cy="50%" r={DISC_RADIUS} fill={tintColor} />
          <Circle cx="50%" cy="50%" r={DISC_RADIUS} fill={colors[tone]} fillOpacity={0.09} />
        </Svg>
      </View>
      <View style={styles.motif}>
        <Svg width="100%" height="100%" viewBox="0 0 120 120">
          <Motif />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  motif: { width: '76%', height: '76%', maxHeight: 116 },
});
