import type { Catalogue } from '../catalogue';

export default {
  view: 'Ansicht',
  addShift: 'Schicht hinzufügen',
  newShift: 'Neue Schicht',
  addTimeOff: 'Abwesenheit',
  paint: 'Tage ausmalen',
  tapDays: 'Tage antippen',
  brush: 'Pinsel',
  erase: 'Leeren',
  planAhead: 'Vorausplanen',
  chooseRotation: 'Schichtfolge wählen',
  nothingPlanned: 'Nichts geplant',
  emptyDay: 'Für diesen Tag ist nichts geplant.',
  displaced: 'Zählt nicht: abwesend',
  overlaps: 'Überschneidet sich mit einer anderen Schicht',
  tail: 'Vom Vortag, bis {{time}}',
  break: '{{duration}} Pause',
  due: 'Fällig: {{title}}',
  noteDue: 'Notiz fällig',
  leave: {
    vacation: 'Urlaub',
    sick: 'Krank',
    permit: 'Freist.',
  },
  painted: 'Tage gespeichert',
  undoLast: 'Letztes zurück',
} satisfies Catalogue['calendar'];
