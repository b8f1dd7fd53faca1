import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/unsavedChanges';

export const unsavedChanges: Translation<typeof english.unsavedChanges> = {
  title: '¿Salir sin guardar?',
  text: 'Se perderá lo que escribió en esta página.',
  leave: 'Salir',
  keepEditing: 'Seguir editando',
};
