import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/links';

export const links: Translation<typeof english.links> = {
  unknown:
    'Tallywalk no puede abrir este enlace. Revise que esté completo o actualice la aplicación.',
  otherServer: 'Este enlace es de otro servidor de Tallywalk.',
  confirmServer: '¿Iniciar sesión en este servidor?',
  confirmServerMessage:
    'Su contraseña se enviará allí. Continúe solo si es la dirección de su organización.',
  useServer: 'Usar este servidor',
};
