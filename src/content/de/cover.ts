import type { Catalogue } from '../catalogue';

export default {
  title: 'Bedarf',
  caption: 'Benötigte Personen pro Schicht',
  intro: 'Wie viele Personen braucht jede Schicht? Plus und Minus ändern die ganze Woche.',
  takeFrom: 'Zahlen vom {{week}} übernehmen',
  more: '{{name}}: jeden Tag eine Person mehr',
  fewer: '{{name}}: jeden Tag eine Person weniger',
} satisfies Catalogue['cover'];
