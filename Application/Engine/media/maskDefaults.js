export const MASK_STYLES = ['blur', 'mosaic', 'solid'];
export const DEFAULT_STYLE = 'blur';

export const MIN_STRENGTH = 1;
export const MAX_STRENGTH = 10;
export const DEFAULT_STRENGTH = 6;
