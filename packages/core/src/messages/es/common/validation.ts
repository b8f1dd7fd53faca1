import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/validation';

export const validation: Translation<typeof english.validation> = {
  invalid: 'Esto no es válido',
  tooLong: 'Use {{maxLength}} caracteres como máximo',
  tooShort: 'Use al menos {{minLength}} caracteres',
  unknownReference: 'Esto ya no existe. Elija otra opción',
  yearRange: 'El año debe estar entre 1900 y 9998',
  dateFormat: 'Debe ser una fecha escrita como AAAA-MM-DD',
  nameRequired: 'Escriba un nombre',
  emailRequired: 'Escriba una dirección de correo',
  emailFormat: 'Escriba una dirección como nombre@example.org',
  ownPasswordRequired: 'Escriba su contraseña',
  passwordRequired: 'Escriba una contraseña',
  rowsRequired: 'Primero pegue las filas',
  levelDelay: 'Escriba un tiempo de hasta 365 días, en minutos enteros',
  tooManyLevelUsers: 'Un nivel puede tener {{maxCount}} personas como máximo',
  tooManyLevels: 'Una regla puede tener {{maxCount}} niveles como máximo',
  levelOrder: 'Debe ser posterior al nivel {{level}}',
  tooManyRecipients: 'Un sitio puede tener {{maxCount}} destinatarios como máximo',
  timeZone: 'Elija una zona horaria como America/Bogota',
  rangeOrder: 'El último día no puede ser anterior al primero',
  titleRequired: 'Escriba un título',
  siteRequired: 'Elija un sitio',
  assigneeRequired: 'Elija un responsable',
  completionNoteRequired: 'Agregue una nota que diga qué se hizo',
  emailInUse:
    'Otra cuenta tiene esta dirección. Busque también entre los usuarios desactivados y retirados',
  onlyAdmin:
    'Es el único administrador que puede iniciar sesión. Primero haga administrador a otro usuario activo',
  tooManyAddedPhotos: 'Agregue como máximo {{maxCount}} fotos a la vez',
  noteOrPhotoRequired: 'Escriba una nota o agregue una foto',
};
