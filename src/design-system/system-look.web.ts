import './browser.css';
import type { SystemLook } from './system-look';
import { COLORS, motion } from './tokens';

export function applySystemLook({ scheme, language }: SystemLook): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = scheme;
  root.style.setProperty('--motion', `${motion.standard}ms`);
  for (const role of ['canvas', 'text', 'accent'] as const)
    root.style.setProperty(`--${role}`, COLORS[scheme][role]);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', COLORS[scheme].canvas);
}
