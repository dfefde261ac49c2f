import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { FlatList, View } from 'react-native';
import type { HistoryEntry } from '../../domain/history';
import { t } from '../../i18n';
import { deleteEntries, historyViewAtom, openHistory, type HistoryView } from '../../state/history';
import { choosePhotos } from '../../state/setup';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Separator } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { space } from '../../ui/theme';
import { MenuButton } from '../navigationButtons';
import { SetRow } from './SetRow';

const renderItem = ({ item }: { item: HistoryEntry }) => <SetRow entry={item} />;
const keyOf = ({ id }: HistoryEntry) => id;

function UnreadableNotice({ ids }: { ids: string[] }) {
  if (ids.length === 0) return null;
  return (
    <View style={{ padding: space.l }}>
      <Notice glyph={TriangleAlert} message={t('history.unreadable', { count: ids.length })}>
        <TextButton label={t('history.delete')} onPress={() => void deleteEntries(ids)} />
      </Notice>
    </View>
  );
}

function Content({ history }: { history: HistoryView }) {
  if (history.access !== 'open') {
    const needsPlus = history.access === 'needsPlus';
    const words = t(`history.${history.access}`, { returnObjects: true });
    const label = needsPlus ? t('plan.see') : t('history.confirmOwner');
    return (
      <EmptyState glyph={needsPlus ? Clock : EyeOff} {...words}>
        <Button label={label} onPress={() => void openHistory()} />
      </EmptyState>
    );
  }
  return (
    <>
      <UnreadableNotice ids={history.unreadableIds} />
      {history.entries.length === 0 ? (
        <EmptyState glyph={Clock} {...t('history.empty', { returnObjects: true })}>
          <Button label={t('home.choose')} onPress={() => void choosePhotos()} />
        </EmptyState>
      ) : (
        <FlatList
          data={history.entries}
          renderItem={renderItem}
          keyExtractor={keyOf}
          ItemSeparatorComponent={Separator}
          windowSize={3}
        />
      )}
    </>
  );
}

export function HistoryScreen() {
  return (
    <Page title={t('drawer.History')} layout="list" start={<MenuButton />}>
      <Content history={useAtomValue(historyViewAtom)} />
    </Page>
  );
}
