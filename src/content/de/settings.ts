import type { Catalogue } from '../catalogue';

export default {
  language: 'Sprache',
  weekStart: 'Die Woche beginnt am',
  monday: 'Montag',
  sunday: 'Sonntag',
  teamMode: 'Teammodus',
  teamModeCaption: 'Auch Schichten für andere planen',
  work: 'Arbeit',
  display: 'Anzeige',
  clock: 'Uhrzeit',
  hourCycle: {
    device: 'Auto',
    h24: '24 h',
    h12: '12 h',
  },
  theme: 'Design',
  themes: {
    system: 'Auto',
    light: 'Hell',
    dark: 'Dunkel',
  },
  contract: 'Mein Vertrag',
  contractCaption: '{{daily}} pro Tag · {{weekly}} pro Woche',
  yourData: 'Deine Daten',
  about: 'Rotalark {{version}}. Deine Daten bleiben auf diesem Gerät, solange du keine Datei teilst.',
  reminders: 'Erinnerungen',
  remindersOff: 'Aus',
  rules: 'Arbeitszeitregeln',
  rulesCaption: 'Hinweise zu Ruhezeit und langen Wochen',
} satisfies Catalogue['settings'];
