import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { useColors, type Colors } from '../ui/theme';
import { Tile } from './Tile';
import type { TileProps } from './types';

interface Props
  extends TileProps, Pick<PressableProps, 'aria-label' | 'aria-expanded' | 'onPress' | 'testID'> {
  /** Marks it as the current or the selected one. */
  ring: keyof Colors | false;
}

/** The button lies over its picture, so that its name is its label and not a badge's text. */
export function TileButton({ id, size, isMissing, ring, testID, ...button }: Props) {
  const colors = useColors();
  return (
    <View testID={testID}>
      <View aria-hidden>
        <Tile id={id} size={size} isMissing={isMissing} />
      </View>
      <Pressable
        role="button"
        {...button}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          styles.button,
          ring && { borderColor: colors[ring], borderWidth: Math.max(2, size / 32) },
          pressed && { backgroundColor: colors.scrim },
        ]}
      />
    </View>
  );
}

// Neighbours and rounded corners would hide a focus ring drawn outside.
const styles = StyleSheet.create({ button: { outlineOffset: -2 } });
