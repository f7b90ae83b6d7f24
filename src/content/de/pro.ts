import type { Catalogue } from '../catalogue';

export default {
  title: 'Rotalark Pro',
  once: 'Einmal zahlen, für immer behalten.',
  reason: {
    moreEmployees: 'Die Gratisversion plant bis zu {{limit}} Personen.',
    yearlyStats: 'Die Jahresstatistik gehört zu Pro.',
    spreadsheet: 'Die Excel-Tabelle gehört zu Pro.',
    noAds: 'Pro ist werbefrei.',
  },
  benefit: {
    moreEmployees: 'Beliebig viele Mitarbeitende',
    yearlyStats: 'Jahresstatistik',
    spreadsheet: 'Export als Excel-Tabelle',
    noAds: 'Keine Werbung',
  },
  buy: 'Pro freischalten',
  restore: 'Kauf wiederherstellen',
  waiting: 'Warten auf den Store. Du kannst das schließen und weitermachen.',
  unlocked: 'Pro ist freigeschaltet. Danke!',
  failure: {
    cancelled: 'Der Kauf wurde abgebrochen. Nichts hat sich geändert.',
    unavailable: 'Der Store ist nicht erreichbar. Nichts hat sich geändert.',
    failed: 'Der Store konnte das nicht abschließen. Bitte versuche es erneut.',
    nothingToRestore: 'Der Store kennt keinen früheren Kauf.',
  },
  ad: 'Anzeige',
  removeAds: 'Werbung entfernen',
  statusFree: 'Gratisversion · mit Werbung',
  statusPro: 'Freigeschaltet · ohne Werbung',
} satisfies Catalogue['pro'];
