import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/proof';

export const proof: Translation<typeof english.proof> = {
  before: 'Antes',
  after: 'Después',
  beingFixed: 'Se está resolviendo',
  fixedOn: 'Resuelto el {{date}}',
  audiences: {
    staff: 'Solo el personal verá estas fotos y su nota.',
    client:
      'El cliente y quienes reciben los informes de este sitio verán estas fotos. Solo el personal verá su nota.',
    requester: 'Quien hizo la solicitud verá estas fotos. Solo el personal verá su nota.',
    both: 'Quien hizo la solicitud, el cliente y quienes reciben los informes de este sitio verán estas fotos. Solo el personal verá su nota.',
  },
};
