import CircleDot from 'lucide-react-native/icons/circle-dot';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItem } from '../platform/library/items';
import { photos } from '../platform/photo';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, useColors } from '../ui/theme';
import { clockTime, problemOf } from './labels';
import { Placeholder } from './Placeholder';
import type { TileProps } from './types';

const LEAST_SIZE_FOR_BADGE = 56;

export const Tile = memo(function Tile({ id, size, isMissing }: TileProps) {
  const colors = useColors();
  const item = useItem(id);
  const problem = problemOf(item, isMissing);
  const box = { width: size, height: size };
  const hasBadge = item && !problem && item.mediaType !== 'photo' && size >= LEAST_SIZE_FOR_BADGE;
  return (
    <View style={[box, { backgroundColor: colors.fill }]}>
      {problem ? (
        <Placeholder problem={problem} width={size} />
      ) : (
        item && <photos.Thumbnail item={item} size={box} />
      )}
      {hasBadge && (
        <View style={[styles.badge, { backgroundColor: colors.overlay }]}>
          {item.mediaType === 'video' ? (
            <Text variant="caption" color="onOverlay" maxFontSizeMultiplier={1.2}>
              {clockTime(item.durationSec ?? 0)}
            </Text>
          ) : (
            <Icon glyph={CircleDot} size={14} color="onOverlay" />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    start: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.s,
  },
});
