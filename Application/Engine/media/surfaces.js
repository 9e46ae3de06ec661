// A surface is the pixels of one `area` of a picture, as three colour planes and perhaps opacity,
// so that masking is the same on a canvas's RGBA and on a video frame's own YUV. A plane's sample
// is at `offset + (y >> shift) * stride + (x >> shift) * step`; `solid` is a solid mask's level.

const SOLID_RGBA = [20, 20, 20, 255];
// The same grey in video's usual range of 16 to 235.
const SOLID_LUMA = 33;

export function rgbaSurface(pixels, area) {
  const data = new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.length);
  const stride = 4 * area.w;
  const planes = SOLID_RGBA.map((solid, offset) => ({
    data,
    offset,
    stride,
    step: 4,
    shift: 0,
    solid,
  }));
  return {area, planes};
}

/** `layout` is what `VideoFrame.copyTo` gives for I420 (three planes) or NV12 (two). */
export function yuvSurface(data, [y, u, v], area, isFullRange) {
  const solid = isFullRange ? SOLID_RGBA[0] : SOLID_LUMA;
  const chroma = {data, step: v ? 1 : 2, shift: 1, solid: 128, isChroma: true};
  const planes = [
    {data, offset: y.offset, stride: y.stride, step: 1, shift: 0, solid},
    {...chroma, offset: u.offset, stride: u.stride},
    {...chroma, offset: v?.offset ?? u.offset + 1, stride: (v ?? u).stride},
  ];
  return {area, planes};
}
