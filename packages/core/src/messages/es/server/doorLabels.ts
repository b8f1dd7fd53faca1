import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/doorLabels';

export const doorLabels: Translation<typeof english.doorLabels> = {
  title: 'Etiquetas de puerta {{siteName}}',
  prompt: 'Escanee para reportar un problema',
};
