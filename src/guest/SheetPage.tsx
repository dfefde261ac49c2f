import type { PropsWithChildren } from 'react';
import { t } from '../i18n';
import { TextButton } from '../ui/Button';
import { Layer } from '../ui/Layer';
import { Page } from '../ui/Page';

interface Props extends PropsWithChildren {
  title: string;
  layout: 'list' | 'wide';
  onDone: () => void;
}

/** A full page over the Viewer. */
export function SheetPage({ title, layout, onDone, children }: Props) {
  const done = <TextButton label={t('common.done')} onPress={onDone} />;
  return (
    <Layer label={title} onClose={onDone}>
      <Page title={title} layout={layout} end={done}>
        {children}
      </Page>
    </Layer>
  );
}
