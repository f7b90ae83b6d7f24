import { WEEKDAYS, type Weekday } from '@/models/dates/iso-date';
import { normalizeText } from '@/models/importing/normalize-text';

// All keyword tables are in the output format of `normalizeText`.
const MONTH_NAMES = [
  'january gennaio januar janner enero janvier',
  'february febbraio februar febrero fevrier',
  'march marzo marz maerz mrz mars',
  'april aprile abril avril',
  'may maggio mai mayo',
  'june giugno juni junio juin',
  'july luglio juli julio juillet',
  'august agosto aout',
  'september settembre septiembre setiembre septembre',
  'october ottobre oktober octubre octobre',
  'november novembre noviembre',
  'december dicembre dezember diciembre decembre',
];

const WEEKDAY_NAMES = [
  'monday lunedi montag lunes lundi',
  'tuesday martedi dienstag martes mardi',
  'wednesday weds mercoledi mittwoch miercoles x mercredi',
  'thursday giovedi donnerstag jueves jeudi',
  'friday venerdi freitag viernes vendredi',
  'saturday sabato samstag sonnabend sabado samedi',
  'sunday domenica sonntag domingo dimanche',
];

export const WEEK_WORDS = 'week|wk|cw|kw|woche|kalenderwoche|settimana|semana|semaine|sem';

/** Words that introduce the date on which a roster was printed or revised. */
export const REVISION_WORDS =
  'printed|updated|revised|issued|created|as of|stand|erstellt|gedruckt|aggiornato|stampato|actualizado|impreso|edite|imprime|mise? a jour';

const REVISION_NOTE = new RegExp(String.raw`\b(${REVISION_WORDS})\b`);
const WEEK_LABEL = new RegExp(String.raw`^(${WEEK_WORDS}|w|sett)\.? ?(\d+|[a-d]$|$|/?[ce]\b)`);

const isPrefixOfName = (word: string, names = ''): boolean => ` ${names}`.includes(` ${word}`);

/** Returns 1 to 12 for a month name or a prefix of at least three letters. */
export function parseMonthName(word: string): number | undefined {
  const isFirstName = word === 'marc';
  if (word.length < 3 || word.includes(' ') || isFirstName) return undefined;
  const index = MONTH_NAMES.findIndex((names) => isPrefixOfName(word, names));
  return index < 0 ? undefined : index + 1;
}

/** Returns every matching weekday: "do" is Thursday in German and Sunday in Spanish. */
export const parseWeekdayName = (word: string): Weekday[] =>
  WEEKDAYS.filter((weekday) => isPrefixOfName(word, WEEKDAY_NAMES[weekday - 1]));

export const isDateStopWord = (word: string): boolean => /^(de|del|of|the|le|el|il|den|der|am)$/.test(word);

export const isRevisionNote = (text: string): boolean => REVISION_NOTE.test(normalizeText(text));

export const isWeekLabel = (normalizedText: string): boolean => WEEK_LABEL.test(normalizedText);
