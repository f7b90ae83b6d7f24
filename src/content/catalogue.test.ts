import { expect, it } from 'vitest';
import { LANGUAGES } from './languages';
import { translationsFor, translator } from './translator';

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flatten(text, `${path}${key}.`),
  );

async function placeholdersIn(language) {
  await translationsFor(language);
  const entries = flatten(translator.getResourceBundle(language, 'translation'));
  // A singular may spell its number out.
  const namesIn = (key, text) =>
    [...text.matchAll(/{{(\w+)/g)]
      .map(([, name]) => name)
      .filter((name) => name !== 'count' || !key.endsWith('_one'));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, text.trim() ? new Set(namesIn(key, text)) : 'empty']),
  );
}

it.each(LANGUAGES.slice(1))('%s has every English key with the same placeholders', async (language) => {
  expect(await placeholdersIn(language)).toEqual(await placeholdersIn('en'));
});

it("follows each language's plurals and decimals", async () => {
  const [french, german] = [await translationsFor('fr'), await translationsFor('de')];
  expect([0, 1.5, 2].map((count) => french('common.days', { count }))).toEqual([
    '0 jour',
    '1,5 jour',
    '2 jours',
  ]);
  expect([0, 1, 1.5].map((count) => german('common.days', { count }))).toEqual([
    '0 Tage',
    '1 Tag',
    '1,5 Tage',
  ]);
});

it("leaves users' text as it is", async () => {
  const english = await translationsFor('en');
  expect(english('shift.swapped', { name: '<b>& $t(common.me) {{name}} $&' })).toBe(
    'Swapped with <b>& $t(common.me) {{name}} $&',
  );
});
