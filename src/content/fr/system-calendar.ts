import type { Catalogue } from '../catalogue';

export default {
  title: 'Calendrier du système',
  add: 'Ajouter au calendrier du système',
  addCaption_one: '{{count, number}} poste, tenu à jour',
  addCaption_other: '{{count, number}} postes, tenus à jour',
  tooMany: 'Jusqu’à {{max, number}} postes à la fois. Choisissez moins de jours ou de personnes.',
  added: 'Les postes sont dans votre calendrier',
  updating: 'Mise à jour du calendrier…',
  choose: 'Quel calendrier ?',
  staysHere: 'Reste sur cet appareil',
  maySync: 'Peut se synchroniser avec {{account}}',
  whatIsWritten: 'Les événements contiennent les noms et les horaires, jamais les notes ni la paie.',
  remove: 'Retirer du calendrier du système',
  linked_one: '{{count, number}} événement dans « {{calendar}} »',
  linked_other: '{{count, number}} événements dans « {{calendar}} »',
  removeQuestion: 'Retirer tous les événements de Rotalark ?',
  removeExplanation: 'Vos postes dans Rotalark et vos autres événements restent tels quels.',
  removeConfirm: 'Retirer les événements',
  removed: 'Événements retirés',
  exportInstead: 'Exporter un fichier calendrier',
  problem: {
    denied:
      'Rotalark n’a pas accès à votre calendrier. Autorisez l’accès complet dans les réglages du système ou exportez un fichier.',
    noCalendar:
      'Il n’y a pas ici de calendrier du système où écrire. Tout agenda peut ouvrir un fichier calendrier.',
    calendarGone:
      'Le calendrier qui contenait vos postes n’existe plus. Ajoutez-les de nouveau pour en choisir un autre.',
    failed: 'Le calendrier n’a pas pu être mis à jour. Réessayez ou exportez un fichier.',
  },
} satisfies Catalogue['systemCalendar'];
