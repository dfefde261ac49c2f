import { listen } from '../listen';
import type { Lifecycle } from './types';

const SPARE_ENTRY = 'spare';
const backListeners: (() => void)[] = [];

/** Back uses up a spare history entry and never the page itself. */
function keepSpareEntry(): void {
  if (history.state !== SPARE_ENTRY) history.pushState(SPARE_ENTRY, '');
}

listen(window, 'popstate', () => {
  // A typed fragment comes this way too, and is not Back.
  if (location.hash) history.replaceState(SPARE_ENTRY, '', import.meta.env.BASE_URL);
  if (history.state === SPARE_ENTRY) return;
  const listener = backListeners.at(-1);
  if (!listener) {
    history.back();
    return;
  }
  keepSpareEntry();
  listener();
});

// In the capture phase, because text fields stop their key events.
window.addEventListener(
  'keydown',
  ({ key, repeat, isComposing }) => {
    if (key === 'Escape' && !repeat && !isComposing) backListeners.at(-1)?.();
  },
  { capture: true },
);

// The page stays covered for a frame on return, while it catches up with other tabs.
listen(document, 'visibilitychange', () => {
  const cover = () => document.documentElement.classList.toggle('covered', document.hidden);
  if (document.hidden) cover();
  else requestAnimationFrame(() => setTimeout(cover));
});

const onVisibility = (isHidden: boolean, listener: () => void) =>
  listen(document, 'visibilitychange', () => {
    if (document.hidden === isHidden) listener();
  });

export const lifecycle: Lifecycle = {
  // A phone's browser hides the page behind its own picker and share sheet too.
  onLeave: (listener) => onVisibility(true, () => listener(false)),
  onReturn: (listener) => onVisibility(false, listener),
  onBack(listener) {
    backListeners.push(listener);
    keepSpareEntry();
    return () => backListeners.splice(backListeners.lastIndexOf(listener), 1);
  },
  mayOpenSystemUi: () => navigator.userActivation.isActive,
};
