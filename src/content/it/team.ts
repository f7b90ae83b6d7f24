import type { Catalogue } from '../catalogue';

export default {
  isOff: 'Con la modalità team pianifichi la settimana di più persone insieme.',
  turnOn: 'Attiva la modalità team',
  importRoster: 'Importa una tabella turni',
  send: 'Invia la settimana',
  addPeople: 'Aggiungi il tuo team',
  hoursOf: '{{name}}: {{worked}} su {{contract}}',
  cover: 'Organico',
  covered: 'organico completo',
  short_one: '{{name}}: manca {{count}} persona',
  short_other: '{{name}}: mancano {{count}} persone',
  editShift: 'Modifica {{name}}',
  secondShift: 'Un altro turno',
  otherTimes: 'Altri orari',
  clearDay: 'Svuota il giorno',
  warnings_one: '{{count}} avviso',
  warnings_other: '{{count}} avvisi',
  fill_zero: 'Compila in automatico',
  fill_one: 'Copri {{count}} turno scoperto',
  fill_other: 'Copri {{count}} turni scoperti',
  setCover: 'Imposta l’organico',
} satisfies Catalogue['team'];
