import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { MIN_TARGET, radius, space, useColors } from './theme';

/** A word that floats over the photo. */
export function Chip({ glyph, label }: { glyph?: Glyph; label: string }) {
  return (
    <View style={[styles.chip, { backgroundColor: useColors().overlay }]}>
      {glyph && <Icon glyph={glyph} size={16} color="onOverlay" />}
      <Text variant="caption" color="onOverlay" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.l,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
