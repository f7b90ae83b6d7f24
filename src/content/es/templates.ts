import type { Catalogue } from '../catalogue';

export default {
  stock: {
    morning: 'Mañana',
    afternoon: 'Tarde',
    night: 'Noche',
    rest: 'Libre',
    office: 'Jornada',
    longDay: 'Día 12 h',
    longNight: 'Noche 12 h',
    wholeDay: 'Guardia 24 h',
  },
  invitation: 'Crea tu primera plantilla: un tipo de turno que colocas con un toque.',
  addStarters: 'Añadir Mañana, Tarde, Noche y Libre',
  startersAdded: 'Plantillas añadidas. Toca el pincel para pintar tus días.',
  createOwn: 'Crear una plantilla',
} satisfies Catalogue['templates'];
