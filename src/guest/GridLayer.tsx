import type { GuestView } from '../domain/guestView';
import type { ItemId } from '../domain/item';
import { Grid } from '../gallery/Grid';
import { t } from '../i18n';
import { select } from '../state/guest';
import { SheetPage } from './SheetPage';

interface Props {
  view: GuestView;
  currentId: ItemId;
  onClose: () => void;
}

export function GridLayer({ view: { ids, missingIds }, currentId, onClose }: Props) {
  const open = (id: ItemId) => {
    select(id);
    onClose();
  };
  return (
    <SheetPage title={t('common.items', { count: ids.length })} layout="wide" onDone={onClose}>
      <Grid ids={ids} missingIds={missingIds} currentId={currentId} onSelect={open} />
    </SheetPage>
  );
}
