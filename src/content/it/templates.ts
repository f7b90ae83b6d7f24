import type { Catalogue } from '../catalogue';

export default {
  stock: {
    morning: 'Mattina',
    afternoon: 'Pomeriggio',
    night: 'Notte',
    rest: 'Riposo',
    office: 'Giornata',
    longDay: 'Giorno 12 h',
    longNight: 'Notte 12 h',
    wholeDay: 'Guardia 24 h',
  },
  invitation: 'Crea il tuo primo modello: un tipo di turno che inserisci con un tocco.',
  addStarters: 'Aggiungi Mattina, Pomeriggio, Notte e Riposo',
  startersAdded: 'Modelli aggiunti. Tocca il pennello per colorare i giorni.',
  createOwn: 'Crea un modello',
} satisfies Catalogue['templates'];
