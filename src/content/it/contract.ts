import type { Catalogue } from '../catalogue';

export default {
  title: 'Contratto',
  hoursAndLeave: 'Ore e ferie',
  dailyHours: 'Ore al giorno',
  weeklyHours: 'Ore settimanali',
  vacationDays: 'Giorni di ferie all’anno',
  workDays: 'Giorni lavorativi abituali',
  noWorkDays: 'Scegli almeno un giorno.',
  overtime: 'Calcola lo straordinario',
  overtimeBy: {
    day: 'Al giorno',
    week: 'A settimana',
  },
  overtimeMeans: {
    day: 'È straordinario il tempo oltre le ore giornaliere.',
    week: 'È straordinario il tempo oltre le ore settimanali.',
  },
  appliesToPast: 'Anche i mesi passati sono calcolati con questi valori.',
  saved: 'Contratto salvato',
  refused: 'Non salvato. Controlla i campi segnalati.',
} satisfies Catalogue['contract'];
