import type { Catalogue } from '../catalogue';

export default {
  language: 'Lingua',
  weekStart: 'La settimana inizia di',
  monday: 'Lunedì',
  sunday: 'Domenica',
  teamMode: 'Modalità team',
  teamModeCaption: 'Pianifica anche i turni di altre persone',
  work: 'Lavoro',
  display: 'Aspetto',
  clock: 'Formato dell’ora',
  hourCycle: {
    device: 'Auto',
    h24: '24 h',
    h12: '12 h',
  },
  theme: 'Tema',
  themes: {
    system: 'Auto',
    light: 'Chiaro',
    dark: 'Scuro',
  },
  contract: 'Il mio contratto',
  contractCaption: '{{daily}} al giorno · {{weekly}} a settimana',
  yourData: 'I tuoi dati',
  about:
    'Rotalark {{version}}. I tuoi dati restano su questo dispositivo, a meno che tu non condivida un file.',
  reminders: 'Promemoria',
  remindersOff: 'Disattivati',
  rules: 'Regole sull’orario',
  rulesCaption: 'Avvisi su riposo e settimane lunghe',
} satisfies Catalogue['settings'];
