import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/appLinks';

export const appLinks: Translation<typeof english.appLinks> = {
  open: 'Abrir en Tallywalk',
};
