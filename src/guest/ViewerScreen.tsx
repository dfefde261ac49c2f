import { useCurrentId, useGuestView } from '../state/guest';
import { ForcedScheme } from '../ui/theme';
import { EmptyLockScreen } from './EmptyLockScreen';
import { Viewer } from './Viewer';

export function ViewerScreen() {
  const view = useGuestView();
  const currentId = useCurrentId();
  if (!view) return <EmptyLockScreen />;
  return (
    <ForcedScheme value="dark">
      <Viewer view={view} currentId={currentId} />
    </ForcedScheme>
  );
}
