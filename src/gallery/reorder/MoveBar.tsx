import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { useLayerFocus } from '../../ui/useLayerFocus';

interface Props {
  index: number;
  total: number;
  onMove: (toIndex: number) => void;
}

/** Reordering without a drag: for the keyboard, screen readers and very long sets. */
export function MoveBar({ index, total, onMove }: Props) {
  const button = (
    name: 'first' | 'earlier' | 'later' | 'last',
    glyph: typeof ArrowLeft,
    to: number,
  ) => (
    <IconButton
      tone="onOverlay"
      glyph={glyph}
      label={t(`gallery.move.${name}`)}
      onPress={() => onMove(to)}
    />
  );
  return (
    <View
      ref={useLayerFocus()}
      tabIndex={-1}
      style={[styles.bar, { backgroundColor: useColors().overlay }]}
    >
      {button('first', ArrowLeftToLine, 0)}
      {button('earlier', ArrowLeft, Math.max(0, index - 1))}
      <Text aria-live="polite" variant="caption" color="onOverlay" maxFontSizeMultiplier={1.3}>
        {t('gallery.photo', { position: index + 1, total })}
      </Text>
      {button('later', ArrowRight, Math.min(total - 1, index + 1))}
      {button('last', ArrowRightToLine, total - 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: space.s,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.capsule,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
