import type { ItemId } from '../domain/item';
import { ReorderGrid } from '../gallery/ReorderGrid';
import { t } from '../i18n';
import { closeOwnerSheet, moveItem, removeItem } from '../state/guest';
import { SheetPage } from './SheetPage';

export function ReorderLayer({ ids }: { ids: readonly ItemId[] }) {
  return (
    <SheetPage title={t('menu.reorder')} layout="list" onDone={closeOwnerSheet}>
      <ReorderGrid ids={ids} onMove={moveItem} onRemove={removeItem} />
    </SheetPage>
  );
}
