import type { Catalogue } from '../catalogue';

export default {
  title: 'Systemkalender',
  add: 'In den Systemkalender eintragen',
  addCaption_one: '{{count, number}} Schicht, bleibt aktuell',
  addCaption_other: '{{count, number}} Schichten, bleiben aktuell',
  tooMany: 'Höchstens {{max, number}} Schichten auf einmal. Wähle weniger Tage oder Personen.',
  added: 'Die Schichten stehen in deinem Kalender',
  updating: 'Kalender wird aktualisiert…',
  choose: 'Welcher Kalender?',
  staysHere: 'Bleibt auf diesem Gerät',
  maySync: 'Wird eventuell mit {{account}} synchronisiert',
  whatIsWritten: 'Termine enthalten Namen und Zeiten, nie Notizen oder Lohn.',
  remove: 'Aus dem Systemkalender entfernen',
  linked_one: '{{count, number}} Termin in „{{calendar}}“',
  linked_other: '{{count, number}} Termine in „{{calendar}}“',
  removeQuestion: 'Alle Termine von Rotalark entfernen?',
  removeExplanation: 'Deine Schichten in Rotalark und deine anderen Termine bleiben, wie sie sind.',
  removeConfirm: 'Termine entfernen',
  removed: 'Termine entfernt',
  exportInstead: 'Kalenderdatei exportieren',
  problem: {
    denied:
      'Rotalark hat keinen Zugriff auf deinen Kalender. Erlaube in den Systemeinstellungen den vollen Zugriff oder exportiere eine Datei.',
    noCalendar:
      'Hier gibt es keinen beschreibbaren Systemkalender. Jede Kalender-App kann eine Kalenderdatei öffnen.',
    calendarGone:
      'Den Kalender mit deinen Schichten gibt es nicht mehr. Trag sie erneut ein, um einen anderen zu wählen.',
    failed: 'Der Kalender ließ sich nicht aktualisieren. Versuch es erneut oder exportiere eine Datei.',
  },
} satisfies Catalogue['systemCalendar'];
