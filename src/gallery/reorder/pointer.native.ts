/** A finger rests this long before it drags; sooner, it scrolls. */
export const HOLD_TO_DRAG_MS = 250;

/** An active drag already stops a phone's list from scrolling. */
export const useScrollBlock: (isDragging: boolean) => void = () => undefined;
