import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/requestPages';

export const requestPages: Translation<typeof english.requestPages> = {
  emailHint: 'Le enviaremos un solo correo, cuando se resuelva.',
  forStaff: 'Para el personal:',
  staffOnly: 'Esta etiqueta es para el personal que inspecciona esta área.',
  installApp: 'Si es usted, instale la app Tallywalk y vuelva a escanearla.',
  notSent: 'Aún no se envió',
  failures: {
    invalid: 'Corrija lo marcado abajo. Si eligió una foto, elíjala de nuevo.',
    rateLimited:
      'Recibimos demasiadas solicitudes. Inténtelo en {{duration}} o avise al personal del edificio.',
    notAccepted: 'Esta etiqueta no recibe solicitudes. Avise al personal del edificio.',
    other: 'Algo salió mal. Envíela otra vez. Si eligió una foto, elíjala de nuevo antes.',
  },
  explanations: {
    received: 'Gracias. Ya la tiene la persona que atiende este sitio.',
    being_fixed: 'El trabajo ya comenzó.',
    fixed: 'El trabajo está hecho. Gracias por avisarnos.',
    cancelled:
      'No se hará ningún trabajo por esta solicitud. Si el problema sigue, avise al personal del edificio.',
  },
  photo: 'Después del trabajo, foto {{photoNumber}}',
  sentText: 'Lo que nos dijo',
  keepLink: 'Guarde este enlace para seguirla',
  footer:
    'Solo quien tenga este enlace puede ver esta página. Funciona hasta {{dayCount}} días después de terminar el trabajo.',
  messages: {
    unknownLabel: {
      title: 'Esta etiqueta no está en uso',
      advice:
        'Puede que se haya reemplazado. Si algo necesita atención, avise al personal del edificio.',
    },
    unknownLink: {
      title: 'Este enlace no abre una solicitud',
      advice: 'Puede que haya caducado. Si lo copió, revise que esté completo.',
    },
    unavailable: {
      title: 'No podemos abrir esta página ahora',
      advice: 'Regrese e inténtelo de nuevo en un minuto.',
    },
  },
};
