import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties } from 'react';
import { claim, keyOf, type Picture } from './bitmaps';
import { colorSpace } from './decoders';

export const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  // So the browser offers no menu, drag or "open in new tab" for it.
  pointerEvents: 'none',
};

interface Props {
  picture: Picture;
  rank: number;
  style?: CSSProperties;
}

/** A picture that is already decoded is drawn before the first frame. */
export function PictureCanvas({ picture, rank, style }: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const drawnRef = useRef<ImageBitmap>(null);
  const draw = useEffectEvent((bitmap: ImageBitmap) => {
    const canvas = canvasRef.current;
    if (!canvas || drawnRef.current === bitmap) return;
    drawnRef.current = bitmap;
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
    canvas.getContext('2d', { colorSpace })?.drawImage(bitmap, 0, 0);
  });
  const key = keyOf(picture);
  useLayoutEffect(
    () => claim(JSON.parse(key) as Picture, { rank, onReady: (bitmap) => draw(bitmap) }),
    [key, rank],
  );
  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    // Frees the pixels now; the garbage collector would take its time.
    return () => canvas?.setAttribute('width', '0');
  }, []);
  return <canvas ref={canvasRef} aria-hidden width={0} height={0} style={{ ...FILL, ...style }} />;
}
