import type * as english from '../../en/starter-templates/washroom';

export const washroom: typeof english.washroom = {
  name: 'Baños',
  description: 'Limpieza diaria, insumos y seguridad en baños públicos o del personal.',
  items: {
    toilets: {
      heading: 'Inodoros',
      label: 'Tazas y asientos',
      reasons: 'Suciedad; Sarro; Obstrucción; Asiento flojo',
      guidance: 'Levante el asiento. Revise bajo el borde, las bisagras y alrededor de la base.',
    },
    urinals: {
      label: 'Urinarios',
      reasons: 'Suciedad; Sarro; Residuos; Desagüe lento',
      guidance: 'Incluya la parte inferior, la tubería y la pared de cada lado.',
    },
    partitions: {
      label: 'Divisiones, puertas y manijas',
      reasons: 'Manchas; Grafiti; Seguro dañado',
    },
    basins: {
      heading: 'Lavabos',
      label: 'Lavabos, grifos y cubiertas',
      reasons: 'Restos de jabón; Sarro; Cabello; Desagüe lento',
      guidance: 'Abra cada grifo. Revise el desagüe, el rebosadero y detrás del grifo.',
    },
    mirrors: { label: 'Espejos', reasons: 'Marcas; Salpicaduras; Grietas' },
    dispensers: {
      label: 'Dispensadores y secadores de manos',
      reasons: 'Goteo; Polvo; Mal sujetos',
    },
    floor: {
      heading: 'Espacio general',
      label: 'Piso, esquinas y desagües',
      reasons: 'Basura; Pegajoso; Juntas sucias; Esquinas sucias',
      guidance: 'Revise detrás de los inodoros y de la puerta.',
    },
    walls: { label: 'Paredes, repisas y rejillas', reasons: 'Salpicaduras; Polvo; Moho' },
    bins: { label: 'Botes de basura y sanitarios', reasons: 'Llenos; Sin bolsa; Tapa sucia' },
    odour: {
      label: 'Olor',
      reasons: 'Orina; Desagüe; Humedad',
      guidance: 'Evalúelo al entrar, antes de acostumbrarse.',
    },
    paper: {
      heading: 'Insumos y seguridad',
      label: 'Hay papel en cada inodoro',
      reasons: 'Agotado; Casi agotado; Atascado',
      guidance: 'Debe alcanzar hasta el próximo servicio.',
    },
    soap: {
      label: 'Hay jabón y con qué secarse las manos',
      reasons: 'Sin jabón; Sin toallas; El secador no funciona',
    },
    fittings: {
      label: 'Las descargas, los grifos y las luces funcionan',
      reasons: 'Falla la descarga; Goteo; Sin agua caliente; Luz fundida',
    },
    hazards: {
      label: 'Libre de riesgos de caída y para la salud',
      reasons: 'Piso mojado sin aviso; Fuga; Fluidos corporales; Vidrios o agujas',
      guidance:
        'Aleje a las personas del riesgo antes de seguir. Nunca recoja una aguja con la mano.',
    },
    alarmCord: {
      label: 'El baño accesible está listo para usarse',
      reasons: 'Se usa como depósito; Barra de apoyo floja; Cordón de alarma atado',
      guidance:
        'El espacio junto al inodoro debe estar libre, y el cordón de alarma, si lo hay, debe llegar al piso.',
    },
  },
};
