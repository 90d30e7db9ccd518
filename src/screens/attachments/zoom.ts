const MAX_ZOOM_SCALE = 5;

/** A scale about the centre of the view, followed by a translation. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

interface Size {
  width: number;
  height: number;
}

/** Limits the translation, so that the photo's edges do not move into the view. */
export function clampZoom({ scale, x, y }: Zoom, viewSize: Size, aspectRatio: number): Zoom {
  "worklet";
  const photoWidth = Math.min(viewSize.width, viewSize.height * aspectRatio);
  const maxX = Math.max(0, (photoWidth * scale - viewSize.width) / 2);
  const maxY = Math.max(0, ((photoWidth / aspectRatio) * scale - viewSize.height) / 2);
  return { scale, x: Math.max(-maxX, Math.min(maxX, x)), y: Math.max(-maxY, Math.min(maxY, y)) };
}

/** Multiplies the scale by `factor`. The pixel at `focus`, in view coordinates, does not move. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewSize: Size,
): Zoom {
  "worklet";
  const scale = Math.max(1, Math.min(MAX_ZOOM_SCALE, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewSize.width / 2;
  const focusY = focus.y - viewSize.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}
