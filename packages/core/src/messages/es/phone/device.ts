import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/device';

export const device: Translation<typeof english.device> = {
  heading: 'Este teléfono',
  backgroundSync: 'Al salir de la aplicación',
  backgroundSyncOn: {
    android:
      'Se sincroniza cada 15 minutos en el mejor caso, y menos si el teléfono ahorra batería.',
    ios: 'Se sincroniza solo cuando su iPhone lo permite, lo que puede tardar horas. Para asegurarse, abra la aplicación.',
  },
};
