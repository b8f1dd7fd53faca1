import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/update';

export const update: Translation<typeof english.update> = {
  required:
    'Actualice Tallywalk para recibir cambios. Puede seguir trabajando y su trabajo se envía.',
  requiredShort: 'Actualice Tallywalk',
  skippedRecords: 'Actualice Tallywalk para verlo todo. Algunos registros no se pueden mostrar.',
};
