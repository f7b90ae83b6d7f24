import type { Catalogue } from '../catalogue';

export default {
  channel: 'An Schichten erinnern',
  switchCaption: 'Eine Mitteilung vor jeder deiner Schichten',
  remindMe: 'Erinnern',
  turnsAllOn: 'Schaltet Erinnerungen für alle deine Schichten ein',
  lead: 'Wie lange vorher',
  before: '{{lead}} vorher',
  atStart: 'Zu Beginn',
  otherLead: 'Andere…',
  minutes: 'Minuten',
  next: 'Nächste Erinnerung',
  noneAhead: 'Noch keine. Trag im Kalender eine Schicht ein.',
  sendTest: 'Test senden',
  sendTestCaption: 'Prüfe, ob du die Erinnerung siehst und hörst',
  testSent: 'Der Test kommt in {{seconds}} Sekunden',
  testTitle: 'Testerinnerung',
  testBody: 'So erinnert dich Rotalark an eine Schicht.',
  exact: 'Pünktlich erinnern',
  exactCaption:
    'Ohne die Erlaubnis „Wecker und Erinnerungen“ kann sich Android bis zu eine Stunde verspäten.',
  notNow: 'Nicht jetzt',
  openSettings: 'Einstellungen öffnen',
  denied: 'Mitteilungen sind blockiert',
  deniedCaption: 'Rotalark kann dich erst erinnern, wenn du sie in den Systemeinstellungen erlaubst.',
  notAllowedYet: 'Deine Erinnerungen brauchen auf diesem Gerät eine Erlaubnis.',
  allow: 'Mitteilungen erlauben',
  failed: 'Eine Erinnerung ließ sich nicht stellen',
  failedCaption: 'Rotalark versucht es weiter. Bleibt es dabei, starte dein Telefon neu.',
  unavailable: 'Erinnerungen gibt es hier nicht',
  unavailableCaption:
    'Mitteilungen brauchen die App auf dem Telefon. Du kannst deine Schichten auch in eine Kalender-App exportieren und dich dort erinnern lassen.',
  explanation:
    'Jede Schicht hat auch einen eigenen Schalter. Bei jedem Öffnen stellt Rotalark die nächsten {{ahead}} Erinnerungen.',
  renewTitle: 'Eine Schicht steht an',
  renew: 'Öffne jetzt Rotalark, damit du weiter erinnert wirst.',
} satisfies Catalogue['reminders'];
