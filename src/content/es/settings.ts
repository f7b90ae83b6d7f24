import type { Catalogue } from '../catalogue';

export default {
  language: 'Idioma',
  weekStart: 'La semana empieza el',
  monday: 'Lunes',
  sunday: 'Domingo',
  teamMode: 'Modo equipo',
  teamModeCaption: 'Planifica también los turnos de otros',
  work: 'Trabajo',
  display: 'Aspecto',
  clock: 'Formato de hora',
  hourCycle: {
    device: 'Auto',
    h24: '24 h',
    h12: '12 h',
  },
  theme: 'Tema',
  themes: {
    system: 'Auto',
    light: 'Claro',
    dark: 'Oscuro',
  },
  contract: 'Mi contrato',
  contractCaption: '{{daily}} al día · {{weekly}} a la semana',
  yourData: 'Tus datos',
  about: 'Rotalark {{version}}. Tus datos se quedan en este dispositivo salvo que compartas un archivo.',
  reminders: 'Recordatorios',
  remindersOff: 'Desactivados',
  rules: 'Reglas de jornada',
  rulesCaption: 'Avisos sobre descanso y semanas largas',
} satisfies Catalogue['settings'];
