import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveInDraft, type Draft } from '../../domain/draft';
import type { ItemId } from '../../domain/item';
import { ReorderGrid } from '../../gallery/ReorderGrid';
import { t } from '../../i18n';
import { handOver, prefetchOpening } from '../../state/handOver';
import { changeDraft, choosePhotos, discardDraft, removeFromSetup } from '../../state/setup';
import { Button, TextButton } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Layer } from '../../ui/Layer';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { SetupNotices } from './SetupNotices';
import { SetupOptions } from './SetupOptions';

const move = (id: ItemId, toIndex: number) =>
  changeDraft((draft) => moveInDraft(draft, id, toIndex));

export function Setup({ draft }: { draft: Draft }) {
  const { itemIds, mode } = draft;
  // Decoding now is what makes Hand Over instant.
  useEffect(() => prefetchOpening({ itemIds, mode }), [itemIds, mode]);

  const header = (
    <View style={styles.header}>
      <SetupOptions draft={draft} />
      <SetupNotices draft={draft} />
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {t('setup.hint', { count: itemIds.length })}
      </Text>
    </View>
  );
  return (
    <Layer label={t('setup.title')} onClose={discardDraft}>
      <Page
        title={t('setup.title')}
        layout="list"
        start={<TextButton label={t('common.cancel')} onPress={discardDraft} />}
        end={
          <IconButton glyph={Plus} label={t('setup.addMore')} onPress={() => void choosePhotos()} />
        }
        footer={
          <Button
            size="large"
            label={t('setup.handOver')}
            disabled={itemIds.length === 0}
            onPress={() => void handOver()}
          />
        }
      >
        <ReorderGrid ids={itemIds} header={header} onMove={move} onRemove={removeFromSetup} />
      </Page>
    </Layer>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingTop: space.s, gap: space.m },
  hint: { paddingHorizontal: space.l, paddingTop: space.s },
});
