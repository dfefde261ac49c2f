import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  MAX_NAME_LENGTH,
  nameLength,
  nameProblem,
  tidyName,
  type HistoryEntry,
} from '../../domain/history';
import { t } from '../../i18n';
import { renameEntry } from '../../state/history';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radius, space, typeStyles, useColors } from '../../ui/theme';

export function RenameSheet({ entry, onClose }: { entry: HistoryEntry; onClose: () => void }) {
  const colors = useColors();
  const [typed, setTyped] = useState(entry.name);
  const name = tidyName(typed);
  const problem = nameProblem(name);
  const values = { length: nameLength(name), max: MAX_NAME_LENGTH };
  const save = () => {
    if (renameEntry(entry.id, typed)) onClose();
  };
  return (
    <Sheet label={t('history.rename')} onClose={onClose} ignoresTapOutside={typed !== entry.name}>
      <Heading title={t('history.rename')} />
      <TextInput
        aria-label={t('history.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        style={[
          typeStyles.body,
          styles.field,
          { color: colors.text, backgroundColor: colors.surface },
        ]}
      />
      <Text
        aria-live="polite"
        variant="caption"
        color={problem ? 'danger' : 'secondaryText'}
        style={styles.note}
      >
        {problem ? t(`history.nameProblem.${problem}`, values) : t('history.nameLength', values)}
      </Text>
      <Button label={t('common.save')} disabled={problem !== null} onPress={save} />
      <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 50, paddingHorizontal: space.l, borderRadius: radius.m },
  note: { paddingHorizontal: space.l },
});
