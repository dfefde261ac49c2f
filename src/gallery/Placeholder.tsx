import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import type { ItemProblem } from '../domain/item';
import { t } from '../i18n';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

/** Below this many points only the icon fits, and the cell's label names the cause. */
const LEAST_WIDTH_FOR_TEXT = 90;
const PAGE_WIDTH = 240;

export function Placeholder({ problem, width }: { problem: ItemProblem; width: number }) {
  const isPage = width >= PAGE_WIDTH;
  return (
    <View style={styles.placeholder}>
      <Icon glyph={ImageOff} size={isPage ? 48 : 20} color="secondaryText" />
      {width >= LEAST_WIDTH_FOR_TEXT && (
        <Text
          variant={isPage ? 'body' : 'caption'}
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={isPage ? 0 : 1.2}
        >
          {t(`gallery.problem.${problem}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
  },
});
