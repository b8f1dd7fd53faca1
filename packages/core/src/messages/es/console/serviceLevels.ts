import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/serviceLevels';

export const serviceLevels: Translation<typeof english.serviceLevels> = {
  timeAllowed: 'Plazos',
  changeTimeAllowed: 'Cambiar los plazos',
  workingUnits: { minute: 'minutos hábiles', hour: 'horas hábiles', day: 'días hábiles' },
  hours: {
    title: 'Horario laboral',
    enable: 'Contar solo el horario laboral',
    enableHint:
      'Los plazos y el escalamiento se detienen fuera de él. Lo urgente siempre corre las 24 horas.',
    weekdays: 'Días',
    startTime: 'Desde',
    endTime: 'Hasta',
    endsNextDay:
      'Este turno termina al día siguiente. Los días y los feriados se refieren al día en que empieza.',
    summary: '{{dayNames}}, de {{startTime}} a {{endTime}}',
    conflict: 'Otro horario laboral u otros feriados',
  },
  holidays: {
    title: 'Feriados',
    label: 'Feriado {{position}}',
    add: 'Agregar feriado',
    remove: 'Quitar el feriado {{position}}',
    incomplete: 'Escriba la fecha completa o quítela',
    next: 'Próximo feriado: {{date}}',
    none: 'No hay próximos feriados',
  },
  example: {
    label: 'Ejemplo para una orden con prioridad',
    created: 'Creada',
  },
  default: {
    chip: 'Predeterminada',
    enable: 'Usar como predeterminada',
    hint: 'La siguen todos los sitios sin regla propia, también los nuevos y los importados.',
    ruleName: '{{name}} (predeterminada)',
    option: 'La predeterminada ({{name}})',
    accept: 'Usar esa regla',
    saved: 'Los sitios sin regla propia ahora siguen la predeterminada',
  },
  unescalated: {
    summary_one: 'El trabajo vencido nunca se escala en {{count, number}} sitio: {{names}}.',
    summary_other: 'El trabajo vencido nunca se escala en {{count, number}} sitios: {{names}}.',
    proposal: 'Como predeterminada, “{{name}}” cubriría todos los sitios sin regla propia.',
    addRule: 'Agregue una regla con al menos un nivel y úsela como predeterminada.',
    addLevel: 'Una regla necesita al menos un nivel para escalar.',
    askAdmin: 'Pida a un administrador que configure el escalamiento.',
    link: 'Configurar el escalamiento',
  },
};
