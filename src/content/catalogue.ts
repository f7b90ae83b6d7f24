import type { TFunction } from 'i18next';
import type * as english from './en';

type English = typeof english;

type SameKeys<Texts> = { [Key in keyof Texts]: Texts[Key] extends string ? string : SameKeys<Texts[Key]> };

export type Catalogue = SameKeys<English>;

export type Translate = TFunction;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
