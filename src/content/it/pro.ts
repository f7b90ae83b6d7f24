import type { Catalogue } from '../catalogue';

export default {
  title: 'Rotalark Pro',
  once: 'Paghi una volta, resta tuo per sempre.',
  reason: {
    moreEmployees: 'La versione gratuita gestisce fino a {{limit}} persone.',
    yearlyStats: 'Le statistiche annuali fanno parte di Pro.',
    spreadsheet: 'Il foglio di calcolo fa parte di Pro.',
    noAds: 'Pro non ha pubblicità.',
  },
  benefit: {
    moreEmployees: 'Dipendenti illimitati',
    yearlyStats: 'Statistiche annuali',
    spreadsheet: 'Esportazione in foglio di calcolo',
    noAds: 'Nessuna pubblicità',
  },
  buy: 'Sblocca Pro',
  restore: 'Ripristina l’acquisto',
  waiting: 'In attesa dello store. Puoi chiudere e continuare.',
  unlocked: 'Pro è sbloccato. Grazie!',
  failure: {
    cancelled: 'L’acquisto è stato annullato. Non è cambiato nulla.',
    unavailable: 'Lo store non è disponibile. Non è cambiato nulla.',
    failed: 'Lo store non ha completato l’operazione. Riprova.',
    nothingToRestore: 'Allo store non risulta alcun acquisto precedente.',
  },
  ad: 'Pubblicità',
  removeAds: 'Rimuovi la pubblicità',
  statusFree: 'Versione gratuita · con pubblicità',
  statusPro: 'Sbloccato · senza pubblicità',
} satisfies Catalogue['pro'];
