import { LIMITS } from '../../common/limits';

export interface FieldDefinition {
  /** Comma-separated, in English and Spanish, and in order of precedence. */
  headings: string;
  /** Proposed only where no heading above is present. `* name` matches any that ends in `name`. */
  weakHeadings?: string;
  /** Absent where the field's own parser limits it. */
  maxLength?: number;
  isRequired?: boolean;
  /** The field can take one value for all rows. */
  isShareable?: boolean;
  keepsLineBreaks?: boolean;
  /** The console offers it only where the sheet has its heading. An export writes it. */
  isAdvanced?: boolean;
}

const NAME = { maxLength: LIMITS.nameLength };

const AREA_FIELDS = {
  area: {
    ...NAME,
    isRequired: true,
    headings: `area name, nombre del área, area, areas, room name, space name, room, rooms, space,
      nombre de la sala, nombre del espacio, sala, espacio, habitación, ambiente, name, nombre,
      location, ubicación`,
    weakHeadings: 'room description, description, descripción, * name',
  },
  site: {
    ...NAME,
    isRequired: true,
    isShareable: true,
    headings: `site, site name, sites, sitio, nombre del sitio, sitios, building, building name,
      edificio, nombre del edificio, facility, facility name, property, property name, premises,
      sede, inmueble, instalación, sucursal, location, location name, ubicación`,
    weakHeadings: `school, branch, campus, centro, address, * address, * street, dirección,
      site code, site id, building code, building number, building id`,
  },
  code: {
    ...NAME,
    headings: `code, area code, code optional, codes, código, código del área, código opcional,
      códigos, room number, room no, room nr, room code, room id, room ref, room key, area number,
      area no, space number, space code, space id, door number, número de sala, no de sala,
      número de habitación, número de área, código de sala`,
    weakHeadings: 'number, número, ref, reference, referencia, clave, area id',
  },
  group: {
    ...NAME,
    isShareable: true,
    headings: `floor or group, piso o grupo, group, group name, floor, floor name, floor level,
      floor number, level, storey, grupo, piso, planta, nivel`,
    weakHeadings: 'wing, ward, zone, ala, zona',
  },
  type: {
    ...NAME,
    isShareable: true,
    headings: 'area type, room type, space type, type, tipo de área, tipo de sala, tipo',
    weakHeadings: 'category, room use, use, usage, categoría, uso',
  },
  client: {
    ...NAME,
    isShareable: true,
    headings: 'client, client name, customer, customer name, cliente, nombre del cliente',
  },
  recipients: {
    isShareable: true,
    keepsLineBreaks: true,
    // A bare `E-mail` is not proposed, because these addresses are sent every score.
    headings: `recipients, recipient, recipient emails, scores go to, report recipients,
      destinatarios, destinatario`,
  },
};

const ITEM_FIELDS = {
  label: {
    isRequired: true,
    headings: `label, item, items, task, tasks, question, questions, check, checks, checklist item,
      inspection item, item name, task name, checkpoint, criteria, requirement, punto, puntos,
      tarea, tareas, pregunta, criterio, actividad`,
    weakHeadings: `description, * description, descripción, activity, element, elemento, concepto,
      texto, name, nombre, * item, * task, * question, checklist`,
  },
  template: {
    ...NAME,
    isRequired: true,
    isShareable: true,
    headings: 'template, template name, checklist name, plantilla, nombre de la plantilla',
    weakHeadings: 'checklist, form, lista, formulario',
  },
  section: {
    ...NAME,
    isShareable: true,
    headings: 'section, section name, heading, category, sección, categoría, apartado',
    weakHeadings: 'area, room, zone, group, location, zona, sala, grupo, ubicación',
  },
  guidance: {
    keepsLineBreaks: true,
    headings: 'guidance, instructions, help, hint, indicaciones, guía, instrucciones, ayuda',
    weakHeadings: `standard, description, task, check, question, criteria, requirement, details,
      notes, estándar, descripción, tarea, pregunta, criterio, detalle, notas`,
  },
  scale: {
    isShareable: true,
    headings: `scale, ratings, rating scale, answer type, response type, max rating, max score,
      max points, out of, escala, tipo de respuesta, calificación máxima, puntuación máxima`,
  },
  weight: { isShareable: true, headings: 'weight, weighting, peso, ponderación' },
  critical: { headings: 'critical, is critical, critical item, crítico, crítica, punto crítico' },
  required: { isAdvanced: true, headings: 'required, mandatory, obligatorio' },
  photo: { isAdvanced: true, headings: 'photo needed, photo required, foto necesaria' },
  reasons: {
    isAdvanced: true,
    keepsLineBreaks: true,
    headings: 'failure reasons, motivos de falla',
  },
  answers: {
    isAdvanced: true,
    keepsLineBreaks: true,
    headings: 'answer labels, textos de respuesta',
  },
  passingRating: {
    isAdvanced: true,
    headings: 'lowest passing rating, calificación mínima para aprobar',
  },
  unit: { isAdvanced: true, headings: 'unit of measure, unidad de medida' },
  minValue: { isAdvanced: true, headings: 'lowest value, valor mínimo' },
  maxValue: { isAdvanced: true, headings: 'highest value, valor máximo' },
  passMark: { isAdvanced: true, headings: 'pass mark, puntuación mínima' },
  internal: { isAdvanced: true, headings: 'internal template, plantilla interna' },
  areaTypes: { isAdvanced: true, keepsLineBreaks: true, headings: 'area types, tipos de área' },
};

const USER_FIELDS = {
  name: {
    ...NAME,
    isRequired: true,
    headings: `full name, name, employee name, staff name, nombre completo, nombre y apellidos,
      nombre y apellido, nombre, nombres, first name, given name, forename`,
    weakHeadings: 'employee, staff member, person, user, empleado, trabajador, persona, first',
  },
  lastName: {
    ...NAME,
    headings: 'last name, surname, family name, apellidos, apellido',
    weakHeadings: 'last, primer apellido, apellido paterno',
  },
  email: {
    headings: 'email, email address, work email, mail, correo, correo electrónico',
    // No `* email`, because `Manager email` is another person's address.
    weakHeadings: `work email address, company email, business email, staff email, employee email,
      user email, email id, contact email, personal email, dirección de correo, correo de trabajo,
      dirección de correo electrónico, correo corporativo`,
  },
  username: {
    headings: 'username, email or username, login, usuario, nombre de usuario, correo o usuario',
  },
  role: {
    isShareable: true,
    headings: `role, user role, rol, función, user type, account type, access level, tipo de usuario,
      tipo de cuenta, nivel de acceso`,
    weakHeadings: 'job title, position, job, puesto, cargo',
  },
  sites: {
    isShareable: true,
    keepsLineBreaks: true,
    headings: `sites, site, site names, site name, buildings, building, sitios, sitio, sedes, sede,
      edificios, edificio`,
    weakHeadings:
      'locations, location, ubicación, centro de trabajo, site 1, sitio 1, * sites, * site',
  },
  language: { isShareable: true, headings: 'language, preferred language, locale, idioma, lengua' },
};

export type ImportKind = 'areas' | 'templates' | 'users';
export type ItemField = keyof typeof ITEM_FIELDS;
export type ImportField = keyof typeof AREA_FIELDS | ItemField | keyof typeof USER_FIELDS;

export const FIELD_DEFINITIONS: Record<ImportField, FieldDefinition> = {
  ...AREA_FIELDS,
  ...ITEM_FIELDS,
  ...USER_FIELDS,
};

export const ITEM_FIELD_NAMES = Object.keys(ITEM_FIELDS) as ItemField[];

interface KindDefinition {
  fields: ImportField[];
  /** The field that names a row. */
  mainField: ImportField;
  /** Matches the output of `normaliseWords`. */
  sheetName: RegExp;
}

export const KIND_DEFINITIONS: Record<ImportKind, KindDefinition> = {
  areas: {
    fields: Object.keys(AREA_FIELDS) as ImportField[],
    mainField: 'area',
    sheetName: /\b(?:area|room|space|sala|espacio)s?\b/,
  },
  templates: {
    fields: ITEM_FIELD_NAMES,
    mainField: 'label',
    sheetName: /\b(?:checklist|template|inspection|item|plantilla|inspeccion|punto)s?\b/,
  },
  users: {
    fields: Object.keys(USER_FIELDS) as ImportField[],
    mainField: 'name',
    sheetName: /\b(?:user|staff|employee|people|usuario|personal|empleado)s?\b/,
  },
};
