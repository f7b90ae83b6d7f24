import type { Catalogue } from '../catalogue';

export default {
  channel: 'Rappels de postes',
  switchCaption: 'Une notification avant chacun de vos postes',
  remindMe: 'Me le rappeler',
  turnsAllOn: 'Active les rappels pour tous vos postes',
  lead: 'Combien de temps avant',
  before: '{{lead}} avant',
  atStart: 'Au début',
  otherLead: 'Autre…',
  minutes: 'Minutes',
  next: 'Prochain rappel',
  noneAhead: 'Aucun pour l’instant. Ajoutez un poste au calendrier.',
  sendTest: 'Envoyer un rappel d’essai',
  sendTestCaption: 'Vérifiez que vous le voyez et l’entendez',
  testSent: 'Il arrive dans {{seconds}} secondes',
  testTitle: 'Rappel d’essai',
  testBody: 'Voici comment Rotalark vous rappelle un poste.',
  exact: 'Autoriser l’heure exacte',
  exactCaption: 'Sans l’autorisation « Alarmes et rappels », Android peut avoir jusqu’à une heure de retard.',
  notNow: 'Plus tard',
  openSettings: 'Ouvrir les réglages',
  denied: 'Les notifications sont bloquées',
  deniedCaption:
    'Rotalark ne peut rien vous rappeler tant que vous ne les autorisez pas dans les réglages du système.',
  notAllowedYet: 'Vos rappels ont besoin d’une autorisation sur cet appareil.',
  allow: 'Autoriser les notifications',
  failed: 'Un rappel n’a pas pu être programmé',
  failedCaption: 'Rotalark réessaie. Si cela persiste, redémarrez votre téléphone.',
  unavailable: 'Les rappels ne sont pas disponibles ici',
  unavailableCaption:
    'Les notifications nécessitent l’application mobile. Vous pouvez aussi exporter vos postes vers un agenda et y régler des alertes.',
  explanation:
    'Chaque poste a aussi son propre interrupteur. À chaque ouverture, Rotalark programme les {{ahead}} prochains rappels.',
  renewTitle: 'Un poste approche',
  renew: 'Ouvrez Rotalark maintenant pour continuer à recevoir des rappels.',
} satisfies Catalogue['reminders'];
