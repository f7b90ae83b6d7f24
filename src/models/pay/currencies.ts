// Hermes cannot list currencies. The device's own is always offered as well.
// prettier-ignore
const COMMON_CURRENCIES = [
  'AED', 'ARS', 'AUD', 'BRL', 'CAD', 'CHF', 'CLP', 'CNY', 'COP', 'CZK', 'DKK', 'EUR', 'GBP', 'HKD', 'HUF', 'ILS', 'INR',
  'ISK', 'JPY', 'KRW', 'MAD', 'MXN', 'NOK', 'NZD', 'PEN', 'PHP', 'PLN', 'QAR', 'RON', 'SAR', 'SEK', 'SGD', 'TRY', 'UAH',
  'USD', 'UYU', 'XAF', 'XOF', 'ZAR',
];

export const currenciesWith = (...own: string[]): string[] =>
  [...new Set([...own, ...COMMON_CURRENCIES])].sort();
