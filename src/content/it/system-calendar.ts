import type { Catalogue } from '../catalogue';

export default {
  title: 'Calendario di sistema',
  add: 'Aggiungi al calendario di sistema',
  addCaption_one: '{{count, number}} turno, sempre aggiornato',
  addCaption_other: '{{count, number}} turni, sempre aggiornati',
  tooMany: 'Fino a {{max, number}} turni alla volta. Scegli meno giorni o persone.',
  added: 'I turni sono nel tuo calendario',
  updating: 'Aggiornamento del calendario…',
  choose: 'Quale calendario?',
  staysHere: 'Resta su questo dispositivo',
  maySync: 'Può sincronizzarsi con {{account}}',
  whatIsWritten: 'Gli eventi contengono nomi e orari, mai note o paga.',
  remove: 'Rimuovi dal calendario di sistema',
  linked_one: '{{count, number}} evento in «{{calendar}}»',
  linked_other: '{{count, number}} eventi in «{{calendar}}»',
  removeQuestion: 'Rimuovere tutti gli eventi di Rotalark?',
  removeExplanation: 'I turni in Rotalark e gli altri tuoi eventi restano come sono.',
  removeConfirm: 'Rimuovi gli eventi',
  removed: 'Eventi rimossi',
  exportInstead: 'Esporta un file calendario',
  problem: {
    denied:
      'Rotalark non ha accesso al tuo calendario. Consenti l’accesso completo nelle impostazioni di sistema o esporta un file.',
    noCalendar:
      'Qui non c’è un calendario di sistema in cui scrivere. Ogni app di calendario può aprire un file calendario.',
    calendarGone: 'Il calendario con i tuoi turni non c’è più. Aggiungili di nuovo per sceglierne un altro.',
    failed: 'Impossibile aggiornare il calendario. Riprova o esporta un file.',
  },
} satisfies Catalogue['systemCalendar'];
