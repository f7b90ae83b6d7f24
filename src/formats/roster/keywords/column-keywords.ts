import { normalizeText } from '@/models/importing/normalize-text';
import { perKey } from '@/models/lists';

// Each constant is a whitespace-separated list of regular expressions. Headers are matched without spaces or
// punctuation, so the same list covers "Start Time", "start_time" and "Startzeit".
const ARTICLES = 'of di del della de du des d la';
const SHIFT = 'shifts? duty roster turno turni schicht dienst poste service servizio servicio';
const QUALIFIERS = `${ARTICLES} ${SHIFT} scheduled? sched planned work working arbeits lavoro trabajo travail local`;
const DATE = 'dates? day data giorno datum tag fecha dia jour';
const TIME = 'times? ora orario zeit uhrzeit hora horario heure horaires?';
const DAY_PART = String.raw`\d am pm morning afternoon evening mattina pomeriggio sera vormittag nachmittag manana
  tarde matin apresmidi soir`;
const START = `starts? starting begins? from in inizio dalle dal da entrata ingresso beginnt? anfang von ab kommen
  inicio inicial comienzo desde entrada debut arrivee prise`;
const END = `ends? ending finish stop until till to out fine alle al uscita ende endet bis gehen schluss
  fin final finalizacion termino hasta salida depart`;
const BREAK = 'breaks? meal mealbreak lunch pausa pause pausen descanso coupure';
const DURATION = `minutes? minuten minuti minutos mins? mn hours? hrs? h std stunden ore horas heures length duration
  durata dauer duracion duree temps tempo tiempo`;
const PERSON = `employees? staff staffmember teammember members? person people worker user assignee assignedto who nurse
  doctor driver agent associate officer engineer technician volunteer colleague resource dipendente persona operatore
  collaboratore addetto infermiere membro nominativo mitarbeiter(?:in)? mitarbeitende mitglied wer personal emplead[oa]a?
  trabajadora? miembro colaborador vigilante employe salariee? membre collaborateur personne`;
const NAME = 'names? nome nombre nom';
const FIRST_NAME = 'firstname givenname forename first vorname prenom';
const LAST_NAME = 'lastname familyname surname last nachname familienname cognome apellidos? nomdefamille';
const TIMESTAMP_QUALIFIERS = `${QUALIFIERS} ${DATE} ${TIME} ${DAY_PART} clock check punch at on um h`;
const BREAK_QUALIFIERS = `${BREAK} ${QUALIFIERS} ${TIME} ${DURATION} in en total unpaid unbezahlte non no retribuita
  pagata payee remuneree? remunerad[oa] pagad[oa] pranzo mittags comida dejeuner repas`;

const MAX_HEADER_LENGTH = 80;
const MAX_KEY_LENGTH = 40;

const toAlternation = (words: string): string => `(?:${[...new Set(words.trim().split(/\s+/))].join('|')})`;

/** Matches one of `keywords` with any number of `qualifiers` on either side. */
const buildPattern = (keywords: string, qualifiers: string): RegExp =>
  new RegExp(`^${toAlternation(qualifiers)}*${toAlternation(keywords)}${toAlternation(qualifiers)}*$`);

const ANY_BREAK = toAlternation(BREAK);

// The first matching role wins.
const PATTERN_BY_ROLE = {
  shift: buildPattern(
    `${SHIFT} subject title summary event label code template titolo oggetto etichetta modello betreff titel
      bezeichnung kurzel vorlage asunto titulo etiqueta plantilla objet titre etiquette libelle modele`,
    `${ARTICLES} ${SHIFT} ${NAME} type typ art tipo custom assigned personalizzata personalizada personnalisee`,
  ),
  date: buildPattern(`${DATE} weekday wochentag when`, `${QUALIFIERS} ${DATE} week settimana semana semaine`),
  start: buildPattern(`${START} ^de$ ^du$`, TIMESTAMP_QUALIFIERS),
  end: buildPattern(`${END} ^a$ ^au$`, TIMESTAMP_QUALIFIERS),
  breakStart: buildPattern(
    `${ANY_BREAK}(?:start|beginn|von|out)|(?:inizio|inicio|debut)(?:de)?${ANY_BREAK}`,
    TIME,
  ),
  breakEnd: buildPattern(`${ANY_BREAK}(?:ende?|bis|in)|(?:fine|fin)(?:de)?${ANY_BREAK}`, TIME),
  break: buildPattern(`${BREAK} ${ANY_BREAK}[1-4](?:mins?)?$ ^[1-4]${ANY_BREAK}`, BREAK_QUALIFIERS),
  hours: buildPattern(
    `${DURATION} total totale`,
    `${QUALIFIERS} ${DURATION} time total paid worked net in nb`,
  ),
  times: buildPattern(
    `${TIME} zeiten zeitraum fascia fasciaoraria creneau orari timings?`,
    `${QUALIFIERS} ${DAY_PART} slot range`,
  ),
  firstName: buildPattern(FIRST_NAME, PERSON),
  lastName: buildPattern(LAST_NAME, PERSON),
  person: buildPattern(
    `${PERSON} ${NAME}`,
    `${ARTICLES} l ${PERSON} ${NAME} ${FIRST_NAME} ${LAST_NAME} full display completo complet e y et und and`,
  ),
  personId: buildPattern(
    `${toAlternation(`${PERSON} emp`)}(?:id|no|nr|number|nummer|code) email matricola matricule`,
    'work address',
  ),
  absence: buildPattern(
    'absence leave timeoff reason assenza giustificativo motivo abwesenheits? grund ausencia motif',
    `${ARTICLES} type reason grund art assenza ausencia absence`,
  ),
  type: buildPattern('type category tipo art typ kategorie categoria categorie', ARTICLES),
  status: buildPattern('status state stato estado statut etat', QUALIFIERS),
  allDay: buildPattern('allday giornataintera ganztagig(?:es)? todoeldia journeeentiere', 'event ereignis'),
  note: buildPattern(
    `notes? comments? remarks? description notas? commento descrizione notiz(?:en)? bemerkung(?:en)? kommentar
      beschreibung comentarios? observaciones descripcion commentaires? remarques?`,
    QUALIFIERS,
  ),
};

const ASSIGNMENT_HEADER =
  /location|site|place|venue|area|ward|unit|dep[ta]|role|position|job|task|activit|client|customer|project|group|team|store|reparto|sede|luogo|ruolo|mansione|\bort|standort|abteilung|bereich|station|filiale|rolle|aufgabe|tatigkeit|kunde|grup|lugar|centro|puesto|tarea|lieu|rayon|fonction|tache|equipe/;

export type ColumnRole = keyof typeof PATTERN_BY_ROLE;

const ROLES = Object.keys(PATTERN_BY_ROLE) as ColumnRole[];

const findRole = perKey((key: string) => ROLES.find((role) => PATTERN_BY_ROLE[role].test(key)) ?? null);

const DAY_PART_WORDS = new RegExp(`(?<![a-z])${toAlternation(DAY_PART)}(?![a-z])`, 'g');

/** Returns the start of a header's first word, ignoring day parts: "in" for both "AM In" and "In 2". */
export const getHeaderStem = (header: string): string | undefined =>
  normalizeText(header)
    .replace('-', '')
    .replace(DAY_PART_WORDS, '')
    .match(/[a-z]{2,5}/)?.[0];

/** Classifies a column header in any of the five languages. */
export function classifyHeader(header: string): ColumnRole | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  // "(paid)" stays in the key, so that "Break (paid)" is not deducted as a break.
  const key = normalizeText(header).replace(/\((?!paid).*?\)|\[.*?\]|[^a-z\d]/g, '');
  if (!/[a-z]/.test(key) || key.length > MAX_KEY_LENGTH) return undefined;
  return findRole(key) ?? undefined;
}

/** Matches headers such as "Location" and "Role", whose values are never people. */
export const isAssignmentHeader = (header: string): boolean => ASSIGNMENT_HEADER.test(normalizeText(header));

/** Returns the indexes of the columns that make up a person's name, first name first. */
export function getNameColumns(roles: readonly (ColumnRole | undefined)[]): number[] {
  const firstName = roles.indexOf('firstName');
  const lastName = roles.indexOf('lastName');
  if (firstName >= 0 && lastName >= 0) return [firstName, lastName];
  return [firstName, roles.indexOf('person'), lastName].filter((column) => column >= 0);
}
