import type { Catalogue } from '../catalogue';

export default {
  title: 'Rotalark Pro',
  once: 'Paga una vez y es tuyo para siempre.',
  reason: {
    moreEmployees: 'La versión gratuita admite hasta {{limit}} personas.',
    yearlyStats: 'El resumen anual forma parte de Pro.',
    spreadsheet: 'La hoja de cálculo forma parte de Pro.',
    noAds: 'Pro no tiene anuncios.',
  },
  benefit: {
    moreEmployees: 'Empleados sin límite',
    yearlyStats: 'Resumen anual',
    spreadsheet: 'Exportación a hoja de cálculo',
    noAds: 'Sin anuncios',
  },
  buy: 'Desbloquear Pro',
  restore: 'Restaurar la compra',
  waiting: 'Esperando a la tienda. Puedes cerrar esto y seguir.',
  unlocked: 'Pro está desbloqueado. ¡Gracias!',
  failure: {
    cancelled: 'La compra se ha cancelado. No ha cambiado nada.',
    unavailable: 'La tienda no está disponible. No ha cambiado nada.',
    failed: 'La tienda no ha podido completarlo. Inténtalo de nuevo.',
    nothingToRestore: 'La tienda no tiene ninguna compra anterior.',
  },
  ad: 'Anuncio',
  removeAds: 'Quitar anuncios',
  statusFree: 'Versión gratuita · con anuncios',
  statusPro: 'Desbloqueado · sin anuncios',
} satisfies Catalogue['pro'];
