/** A phone's screen reader moves into the layer by itself, since all else is hidden from it. */
export function useLayerFocus() {
  return undefined;
}
