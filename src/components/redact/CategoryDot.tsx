import { StyleSheet, View } from 'react-native';
import type { DetectionCategory } from '@/core/model';
import { categoryColors, radii, usePalette } from '@/theme';

interface CategoryDotProps {
  category: DetectionCategory;
}

export function CategoryDot({ category }: CategoryDotProps) {
  const borderColor = usePalette().onBrand;
  return <View style={[styles.dot, { backgroundColor: categoryColors[category], borderColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: radii.pill, borderWidth: 1.5 },
});
