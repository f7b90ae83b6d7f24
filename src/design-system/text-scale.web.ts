import type * as Phone from './text-scale';

/** Browsers apply the user's font size to the root element only. */
export const STYLE_SCALE: typeof Phone.STYLE_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale: typeof Phone.useTextScale = () => STYLE_SCALE;
