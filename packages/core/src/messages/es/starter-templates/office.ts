import type * as english from '../../en/starter-templates/office';

export const office: typeof english.office = {
  name: 'Oficina',
  description: 'Limpieza de rutina de oficinas, salas de reuniones y recepciones.',
  items: {
    carpets: {
      heading: 'Pisos',
      label: 'Alfombras y tapetes',
      reasons: 'Sin aspirar; Manchas; Residuos bajo los escritorios',
      guidance: 'Revise bajo dos escritorios y detrás de la puerta.',
    },
    hardFloors: {
      label: 'Pisos duros',
      reasons: 'Polvo o arena; Derrames; Marcas de trapeador; Rayones',
    },
    edges: {
      label: 'Bordes, esquinas y zócalos',
      reasons: 'Polvo; Suciedad acumulada; Salpicaduras',
    },
    desks: {
      heading: 'Superficies',
      label: 'Escritorios, mesas y mostradores',
      reasons: 'Polvo; Marcas de tazas; Migas',
      guidance: 'Califique solo lo que se pudo limpiar sin mover papeles ni objetos personales.',
    },
    touchPoints: {
      label: 'Manijas, interruptores y equipos compartidos',
      reasons: 'Huellas; Pegajosos; Mugre',
    },
    chairs: {
      label: 'Sillas y sillones',
      reasons: 'Bases con polvo; Migas; Manchas; Fuera de lugar',
    },
    glass: {
      label: 'Vidrios interiores y puertas',
      reasons: 'Huellas; Marcas; Restos de cinta',
      guidance: 'Mire de lado, a contraluz.',
    },
    ledges: { label: 'Repisas, estantes y persianas', reasons: 'Polvo; Insectos muertos; Manchas' },
    highLevel: {
      label: 'Rejillas, lámparas y superficies altas',
      reasons: 'Polvo; Telarañas; Techo manchado',
      guidance: 'Revise desde el piso. No se suba a los muebles.',
    },
    bins: {
      heading: 'Residuos y estado',
      label: 'Botes de basura y de reciclaje',
      reasons: 'Sin vaciar; Sin bolsa; Sucios; Residuos mezclados',
    },
    lights: {
      label: 'Las luces y los accesorios funcionan',
      reasons: 'Luz fundida; Parpadeo; Mueble dañado; Tomacorriente dañado',
    },
    walkways: {
      label: 'Los pasillos están libres de tropiezos',
      reasons: 'Cable suelto; Cajas; Piso levantado',
    },
    feedback: { label: 'Comentarios de quienes trabajan aquí' },
  },
};
