import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { IconButton } from '../ui/IconButton';
import { MAX_CONTENT_WIDTH, MIN_TARGET, space } from '../ui/theme';
import { Strip } from './Strip';
import type { GridProps } from './types';

interface Props extends PropsWithChildren<GridProps> {
  hasPrevious: boolean;
  hasNext: boolean;
  onTurn: (step: number) => void;
}

/** The children sit above the strip. */
export function BottomBar({ hasPrevious, hasNext, onTurn, children, ...strip }: Props) {
  const { left, right, bottom } = useSafeAreaInsets();
  const width = Math.min(
    MAX_CONTENT_WIDTH,
    useWindowDimensions().width - left - right - 2 * space.m,
  );
  const stripWidth = width - 2 * (MIN_TARGET + space.s);
  return (
    <View style={[styles.bar, { left, right, bottom }]}>
      {children}
      {(strip.ids.length > 1 || hasNext) && (
        <View style={[styles.paging, { width }]}>
          <IconButton
            tone="overlay"
            glyph={ChevronLeft}
            label={t('gallery.previous')}
            disabled={!hasPrevious}
            onPress={() => onTurn(-1)}
          />
          <Strip {...strip} width={stripWidth} />
          <IconButton
            tone="overlay"
            glyph={ChevronRight}
            label={t('gallery.next')}
            disabled={!hasNext}
            onPress={() => onTurn(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    pointerEvents: 'box-none',
  },
  paging: { flexDirection: 'row', justifyContent: 'space-between' },
});
