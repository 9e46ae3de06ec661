const CAMERA_HEIGHT = 1.3;
// About 64° across the picture's longer side, as a phone's main camera sees.
const FOCAL_PER_SIDE = 0.8;
const HORIZON = 0.47;
/** Nothing nearer than this is drawn. */
export const NEAR = 0.6;

/** A pinhole camera at `own` ({x, z, heading}), for a picture of the given size. */
export function createLens({x = 0, z = 0, heading = 0}, {width, height}) {
  const focal = FOCAL_PER_SIDE * Math.max(width, height);
  const centre = width / 2 - focal * Math.tan(heading);
  const horizon = Math.round(HORIZON * height);
  return {
    x,
    z,
    width,
    height,
    focal,
    centre,
    horizon,
    /** Where a point of the world is in the picture, and how many pixels a metre takes there. */
    project(worldX, worldY, worldZ) {
      const scale = focal / Math.max(NEAR, worldZ - z);
      return {
        x: centre + (worldX - x) * scale,
        y: horizon + (CAMERA_HEIGHT - worldY) * scale,
        scale,
      };
    },
  };
}
