import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/pageError';

export const pageError: Translation<typeof english.pageError> = {
  pageTitle: 'Algo salió mal',
  title: 'No se pudo mostrar esta página',
  description:
    'Puede que se haya cortado la conexión o que Tallywalk se acabe de actualizar. Lo que guardó está a salvo.',
  reload: 'Recargar la página',
};
