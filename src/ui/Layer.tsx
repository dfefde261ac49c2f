import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBack } from './useBack';
import { useLayerFocus } from './useLayerFocus';

export interface LayerProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A modal drawn in the tree, over a `Covered` sibling. A native modal could outlive its owner
 * screen, and iOS cannot present a picker while one is closing.
 */
export function Layer({ label, onClose, style, children }: LayerProps) {
  useBack(onClose);
  return (
    <View
      ref={useLayerFocus()}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { outlineWidth: 0, outlineStyle: 'solid' } });
