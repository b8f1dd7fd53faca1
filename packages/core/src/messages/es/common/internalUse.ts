import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/internalUse';

export const internalUse: Translation<typeof english.internalUse> = {
  label: 'Interna',
  notice: 'Esta inspección es interna. No llega a ningún destinatario ni cliente.',
};
