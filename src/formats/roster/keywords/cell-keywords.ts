import { normalizeText } from '@/models/importing/normalize-text';

const KEYWORDS = {
  rest: `off|day off|off day|off duty|rest|rest day|free|week off|weekly off|weekoff|not working|d/o|do|rdo|rd|r/o|wo|
    w/o|r|riposo|rip|libero|riposo settimanale|smonto|smonto notte|frei|ruhetag|ruhe|dienstfrei|freier tag|wunschfrei|
    libre|descanso|dia libre|libranza|franco|saliente|repos|rh|repos hebdomadaire|jour de repos|rtt|
    unavailable|not available|non disponibile|nicht verfugbar|no disponible|indisponible`,
  // A rest day only without times: "Bank holiday 9-17" is a work shift.
  closed: 'closed|bank holiday|public holiday|chiuso|festivo|geschlossen|feiertag|cerrado|ferme',
  vacation: `vacation|holiday|holidays|hol|hols|annual leave|leave|on leave|paid leave|paid time off|time off|pto|al|
    a/l|vac|v|ferie|vacanza|vacanze|urlaub|erholungsurlaub|jahresurlaub|ferien|url|u|vacaciones|
    conge|conges|conge paye|conges payes|conge annuel|conges annuels|vacances|cp|ca`,
  sick: `sick|sick leave|sick day|off sick|sickness|ill|sl|s/l|malattia|mal|krank|krankheit|krankenstand|krankmeldung|k|
    au|baja|baja medica|baja por enfermedad|enfermedad|enfermo|maladie|arret maladie|conge maladie|malade|arret`,
  permit: 'permit|permesso|freistellung|permiso|absence autorisee',
  work: 'work|lavoro|arbeit|trabajo|travail',
  yes: 'true|yes|y|x|1|vero|si|wahr|ja|ein|verdadero|vrai|oui',
  no: 'false|no|none|n/a|nein|keine|non|aucune|nessuna|ninguna',
  cancelled: `cancelled|canceled|deleted|declined|rejected|denied|annullato|rifiutato|storniert|abgesagt|abgelehnt|
    cancelado|anulado|rechazado|annule|refuse`,
  unassigned: `open|open shift|open shifts|openshift|openshifts|unassigned|unfilled|unallocated|empty|vacant|tbd|tbc|
    scoperto|offen|offene schichten|unbesetzt|n n|sin asignar|vacante|non attribue|a pourvoir`,
  morning: 'am|a m|morning|lunch|mattina|mattino|pranzo|vormittag|mittag|manana|comida|mediodia|matin|midi',
  afternoon: `pm|p m|afternoon|evening|eve|dinner|pomeriggio|sera|cena|nachmittag|abend|tarde|apres midi|soir`,
};

export type KeywordKind = keyof typeof KEYWORDS;

const KIND_BY_KEYWORD = new Map(
  Object.entries(KEYWORDS).flatMap(([kind, keywords]) =>
    keywords.split(/\|\s*/).map((keyword) => [keyword, kind as KeywordKind]),
  ),
);

const SHIFT_NAME =
  /\b(early|late|nights?|morning|afternoon|evening|days?|shift|on.?call|[ap]m|opening|closing|mattin[ao]|pomeriggio|sera|notte|turno|apertura|chiusura|(fruh|spat|nacht|tag|mittel|zwischen)(dienst|schicht)?|schicht|manana|tarde|noche|guardia|cierre|matin|midi|soir|nuit|jour|journee|garde|ouverture|fermeture)\b/;

const TOTAL_LABEL =
  /^(sub|grand |daily |weekly )?(total(s|e|i|es)?|totaux|summe|gesamt\w*|headcount|staffing|coverage|besetzung|anzahl|effectifs?)\b/;

/** These words could start a person's name, so only a unit or a preposition may follow them. */
const DETAIL_LABEL =
  /^(daily |weekly )?(tot|sum|somma|suma|somme|hours|stunden|ore|horas|heures|count|notes?|notas?|bemerkung(en)?|comments?)($|[^a-z ]| (hours|hrs|staff|ore|stunden|horas|heures|per|pro|par|por|de|des|of|[^a-z]))/;

const LEGEND_LABEL = /^(legend[ae]?|leyenda|key|codes?)\s*(:|$)/;

/** Classifies a whole cell in any of the five languages. Emoji and punctuation are ignored. */
export function classifyKeyword(text: string): KeywordKind | null {
  const normalized = normalizeText(text);
  if (/^[-/]+$/.test(normalized)) return 'rest';
  // Without accents, the French "férié" (public holiday) equals the Italian "ferie" (vacation).
  if (/fériés?/i.test(text.normalize())) return 'closed';
  const keyword = normalized
    .replace(/^[^a-z\d]+/, '')
    .replace(/[^a-z\d/]+/g, ' ')
    .trimEnd();
  return KIND_BY_KEYWORD.get(keyword) ?? null;
}

export const isAbsenceKind = (kind: KeywordKind | null): kind is 'rest' | 'vacation' | 'sick' =>
  kind === 'rest' || kind === 'vacation' || kind === 'sick';

export const isShiftName = (text: string): boolean => SHIFT_NAME.test(normalizeText(text));

/** Matches the label of a totals row or a remarks row. */
export function isSummaryLabel(text: string): boolean {
  const normalized = normalizeText(text);
  return TOTAL_LABEL.test(normalized) || DETAIL_LABEL.test(normalized);
}

export const isLegendLabel = (text: string): boolean => LEGEND_LABEL.test(normalizeText(text));
