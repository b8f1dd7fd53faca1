import type * as english from '../../en/starter-templates/appa';

export const appa: typeof english.appa = {
  name: 'Limpieza por niveles de APPA',
  description: 'Para escuelas y campus. El nivel 1 es el mejor y la meta es el nivel 2.',
  items: {
    floors: {
      heading: 'Pisos',
      label: 'Pisos y alfombras',
      reasons: 'Polvo o basura; Manchas; Acabado opaco; Marcas de tránsito',
      guidance:
        '1: brillan, como recién limpiados.\n2: limpios, con polvo de uno o dos días como máximo.\n3: barridos, pero con manchas o zonas opacas.\n4: opacos y manchados en general.\n5: sucios y con basura.',
    },
    edges: {
      label: 'Esquinas, bordes y zócalos',
      reasons: 'Suciedad acumulada; Salpicaduras; Cera vieja',
      guidance:
        '1: nada, ni de cerca.\n2: algo de polvo suelto.\n3: suciedad que se ve al buscarla.\n4: suciedad que se ve desde la puerta.\n5: costras de suciedad.',
    },
    horizontal: {
      heading: 'Superficies',
      label: 'Escritorios, mostradores y repisas',
      reasons: 'Polvo; Manchas; Chicle; Derrames',
      guidance:
        '1: sin polvo ni marcas.\n2: pocas marcas, visibles de cerca.\n3: polvo y marcas evidentes.\n4: mugre que hay que restregar.\n5: suciedad gruesa en todas partes.',
    },
    vertical: {
      label: 'Paredes, puertas y vidrios',
      reasons: 'Huellas; Rayones; Grafiti; Restos de cinta',
      guidance:
        '1: sin marcas.\n2: pocas huellas, visibles de cerca.\n3: marcas evidentes junto a manijas e interruptores.\n4: marcas en casi todas las superficies.\n5: mugre de mucho tiempo.',
    },
    boards: {
      label: 'Pizarras y sus bandejas',
      reasons: 'Restos de escritura; Polvo en la bandeja',
      guidance: 'No tome en cuenta lo escrito que se pidió conservar.',
    },
    seating: {
      label: 'Asientos y otros muebles',
      reasons: 'Polvo; Manchas; Chicle; Fuera de lugar',
    },
    lights: {
      heading: 'Instalaciones',
      label: 'Lámparas y rejillas',
      reasons: 'Polvo; Insectos muertos; Luces fundidas',
      guidance:
        '1: limpias y todas encienden.\n2: un rastro de polvo.\n3: algo de polvo o alguna luz fundida.\n4: sucias y con varias luces fundidas.\n5: llenas de polvo e insectos, con muchas luces fundidas.',
    },
    plumbing: {
      label: 'Lavabos y muebles de baño',
      reasons: 'Marcas de agua; Sarro; Suciedad; Faltan insumos',
      guidance: 'Elija N/A si el espacio no los tiene.',
    },
    bins: {
      label: 'Botes de basura',
      reasons: 'Basura vieja; Desbordados; Manchados; Mal olor',
      guidance:
        '1: limpios, solo con la basura de hoy.\n2: igual, con una o dos marcas.\n3: con marcas, pero sin olor.\n4: basura vieja, manchas u olor.\n5: desbordados y malolientes.',
    },
  },
};
