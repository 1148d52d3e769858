import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Frame } from '../../domain/tier-image-layout';

export function fillFrame(canvas: SkCanvas, frame: Frame, color: string): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect(frame, paint);
}

/** Fills `frame` with `color` (#RRGGBB), fading from `opacity` at `center` to none at `radius`. */
export function drawGlow(
  canvas: SkCanvas,
  frame: Frame,
  glow: { center: { x: number; y: number }; radius: number; color: string; opacity: number },
): void {
  const colors = [Skia.Color(glow.color), Skia.Color(`${glow.color}00`)];
  const paint = Skia.Paint();
  paint.setAlphaf(glow.opacity);
  paint.setShader(
    Skia.Shader.MakeRadialGradient(glow.center, glow.radius, colors, null, TileMode.Clamp),
  );
  canvas.drawRect(frame, paint);
}

/** Runs `draw` clipped to `frame` with rounded corners. */
export function drawRounded(canvas: SkCanvas, frame: Frame, radius: number, draw: () => void) {
  canvas.save();
  canvas.clipRRect(Skia.RRectXY(frame, radius, radius), ClipOp.Intersect, true);
  draw();
  canvas.restore();
}

/** Draws `image` centered on `frame`. With 'cover', it extends beyond the frame. */
export function drawImage(
  canvas: SkCanvas,
  image: SkImage,
  frame: Frame,
  fit: 'contain' | 'cover',
): void {
  const [width, height] = [image.width(), image.height()];
  const scales = [frame.width / width, frame.height / height];
  const scale = fit === 'contain' ? Math.min(...scales) : Math.max(...scales);
  // A transform, because drawing into a rectangle ignores mipmaps and leaves jagged edges.
  canvas.save();
  canvas.translate(frame.x + frame.width / 2, frame.y + frame.height / 2);
  canvas.scale(scale, scale);
  canvas.drawImageOptions(image, -width / 2, -height / 2, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
}
