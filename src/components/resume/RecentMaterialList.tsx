import { View } from 'react-native';

import { formatMaterial } from '../../domain/materials';
import type { MaterialUse } from '../../domain/records';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';

export function RecentMaterialList({ materials }: { materials: MaterialUse[] }) {
  if (materials.length === 0) return null;
  return (
    <Section title="Recent materials">
      <View className="flex-row flex-wrap gap-1.5">
        {materials.map((material) => (
          <Chip key={material.id} label={formatMaterial(material)} tone="material" />
        ))}
      </View>
    </Section>
  );
}
