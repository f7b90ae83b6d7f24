import type { Catalogue } from '../catalogue';

export default {
  title: 'Rotalark Pro',
  once: 'Un seul achat, pour toujours.',
  reason: {
    moreEmployees: 'La version gratuite gère jusqu’à {{limit}} personnes.',
    yearlyStats: 'Les statistiques annuelles font partie de Pro.',
    spreadsheet: 'Le classeur fait partie de Pro.',
    noAds: 'Pro est sans publicité.',
  },
  benefit: {
    moreEmployees: 'Employés en nombre illimité',
    yearlyStats: 'Statistiques annuelles',
    spreadsheet: 'Export en classeur',
    noAds: 'Aucune publicité',
  },
  buy: 'Débloquer Pro',
  restore: 'Restaurer l’achat',
  waiting: 'En attente de la boutique. Vous pouvez fermer et continuer.',
  unlocked: 'Pro est débloqué. Merci !',
  failure: {
    cancelled: 'L’achat a été annulé. Rien n’a changé.',
    unavailable: 'La boutique est indisponible. Rien n’a changé.',
    failed: 'La boutique n’a pas pu terminer. Veuillez réessayer.',
    nothingToRestore: 'La boutique ne trouve aucun achat antérieur.',
  },
  ad: 'Publicité',
  removeAds: 'Retirer la publicité',
  statusFree: 'Version gratuite · avec publicité',
  statusPro: 'Débloqué · sans publicité',
} satisfies Catalogue['pro'];
