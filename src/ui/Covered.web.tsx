import type { PropsWithChildren } from 'react';

/** What lies under a layer is out of reach of touch, the keyboard and screen readers. */
export function Covered({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <div inert={isCovered} aria-hidden={isCovered || undefined} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
