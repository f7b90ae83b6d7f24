import { loadFileFormats } from '../../load-file-formats';

// ical.js escapes only line feeds. A bare carriage return would start a line of its own in some readers.
const plainText = (text: string): string => text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\v-\x1F\x7F]/g, '');

/** Resolves with a function that writes one text property, escaped and folded. */
export async function loadTextLine(): Promise<(name: string, text: string) => string> {
  const ical = (await loadFileFormats()).ICAL;
  // A line may have 75 bytes, and the library does not count the space that starts a continuation.
  ical.foldLength = 74;
  return (name, text) =>
    ical.stringify.property([name, {}, 'text', plainText(text)], ical.design.icalendar, false);
}
