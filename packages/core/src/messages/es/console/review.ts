import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/review';

export const review: Translation<typeof english.review> = {
  action: 'Revisión del cliente',
  ownAction: 'Revisión en PDF',
  description: 'Un PDF con puntuaciones, cobertura, fallas y arreglos, de todas las plantillas.',
  staffDescription:
    'Un PDF con puntuaciones, cobertura, fallas y arreglos, tal como los ve el cliente. No incluye notas del personal ni inspecciones internas.',
  subject: 'Cliente o sitio',
  subjectRequired: 'Elija un cliente o un sitio',
  allSites: 'Todos los sitios',
  severalClients: 'Abarca a varios clientes, así que no lo envíe a ninguno de ellos.',
  period: 'Periodo',
  periodHint: 'Para otras fechas, elíjalas antes en Informes.',
  download: 'Descargar PDF',
  logo: {
    title: 'Logotipo',
    description:
      'Aparece sobre blanco, al inicio de cada revisión del cliente. Use una imagen PNG, JPEG o WebP.',
    add: 'Subir logotipo',
    replace: 'Cambiar logotipo',
    remove: 'Quitar logotipo',
    unusable: 'El archivo es demasiado grande o no es una imagen PNG, JPEG o WebP. Elija otro.',
  },
};
