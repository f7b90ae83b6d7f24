import type { TemplateIcon } from '@/models/templates/template';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import iconCharacters from './glyphs.generated.json';

export type GlyphName = TemplateIcon | TimeOff['type'];

/**
 * The icon-font character for each template icon and time-off type. A month renders over 100 of these,
 * and as SVG each would be up to 10 native views. `npm run generate:fonts` writes the JSON.
 */
export const GLYPHS: Record<GlyphName, string> = iconCharacters;
