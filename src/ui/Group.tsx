import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

interface Props extends PropsWithChildren {
  title?: string;
  footnote?: string;
  testID?: string;
}

/** Rows on one rounded surface, as in the system's Settings. */
export function Group({ title, footnote, testID, children }: Props) {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View testID={testID} style={styles.group}>
      {title !== undefined && (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.surface, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

export function Separator() {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  surface: { borderRadius: radius.m, overflow: 'hidden' },
  title: { paddingHorizontal: space.l, fontWeight: '600' },
  footnote: { paddingHorizontal: space.l },
  separator: { height: StyleSheet.hairlineWidth, marginStart: space.l },
});
