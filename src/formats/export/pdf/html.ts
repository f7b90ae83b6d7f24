const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** HTML that is already escaped. */
export type Markup = { source: string };

type Part = Markup | string | number | false | undefined | Part[];

function sourceOf(part: Part): string {
  if (part === undefined || part === false) return '';
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return typeof part === 'object'
    ? part.source
    : String(part).replace(/[&<>"]/g, (sign) => ENTITIES[sign] ?? sign);
}

/** A template tag that escapes all text put into it, so that no name or note can become a tag. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  let source = '';
  for (let index = 0; index < literals.length; index++) source += literals[index] + sourceOf(parts[index]);
  return { source };
}
