import type * as english from '../../en/starter-templates/kitchen';

export const kitchen: typeof english.kitchen = {
  name: 'Cocina con temperaturas',
  description: 'Almacenamiento de alimentos, higiene y cuatro temperaturas con límites.',
  items: {
    fridge: {
      heading: 'Temperaturas',
      label: 'Refrigerador',
      reasons: 'Puerta abierta; Sobrecargado; Empaque dañado; No enfría',
      guidance:
        'Mida con una sonda limpia entre los envases, no con la pantalla. Si hay varios equipos, anote el menos frío.',
    },
    freezer: {
      label: 'Congelador',
      reasons: 'Exceso de hielo; Empaque dañado; Alimentos descongelándose',
      guidance: 'No mida durante un ciclo de deshielo.',
    },
    hotHolding: {
      label: 'Alimentos mantenidos calientes',
      reasons: 'Equipo sin precalentar; Equipo apagado; Sin tapas',
      guidance: 'Mida en el centro del alimento. Elija N/A fuera del servicio.',
    },
    dishwasher: {
      label: 'Enjuague final del lavavajillas',
      reasons: 'No calienta; Boquillas obstruidas',
      guidance:
        'Lea el indicador durante un ciclo. Elija N/A si la máquina desinfecta con químicos.',
    },
    separation: {
      heading: 'Almacenamiento',
      label: 'Alimentos crudos separados de los listos para comer',
      reasons: 'Crudos arriba; Mismo recipiente; Mismos utensilios',
      guidance: 'La carne, el pollo, el pescado y los huevos crudos van debajo de todo lo demás.',
    },
    labels: {
      label: 'Alimentos tapados, etiquetados y vigentes',
      reasons: 'Sin tapar; Sin fecha; Vencidos; Alérgenos sin indicar',
      guidance: 'Revise al menos cinco recipientes, algunos del fondo.',
    },
    dryGoods: {
      label: 'Productos secos cerrados y sin tocar el piso',
      reasons: 'Envases abiertos; En el piso; Derrames',
    },
    chemicals: {
      label: 'Químicos etiquetados y lejos de los alimentos',
      reasons: 'Sin etiqueta; Junto a alimentos',
    },
    surfaces: {
      heading: 'Limpieza',
      label: 'Mesas de trabajo, tablas y utensilios',
      reasons: 'Restos de comida; Grasa; Tablas rayadas; Sin desinfectante',
    },
    equipment: {
      label: 'Hornos, microondas y aparatos pequeños',
      reasons: 'Comida pegada; Grasa; Empaques sucios',
    },
    extraction: {
      label: 'Campana y filtros',
      reasons: 'Grasa; Falta un filtro; El extractor no funciona',
    },
    floors: {
      label: 'Pisos, paredes y desagües',
      reasons: 'Grasa; Residuos; Agua estancada',
      guidance: 'Alumbre debajo y detrás de los equipos.',
    },
    waste: { label: 'Botes de basura', reasons: 'Desbordados; Sin tapa; Sucios' },
    handWashing: {
      heading: 'Higiene',
      label: 'Lavamanos listo para usarse',
      reasons: 'Sin jabón; Sin toallas; Sin agua tibia; Obstruido',
    },
    pests: {
      label: 'Sin señales de plagas',
      reasons: 'Excrementos; Insectos; Envases roídos',
      guidance: 'Revise junto a las paredes, en la despensa y cerca de motores calientes.',
    },
    signature: { label: 'Persona a cargo de la cocina' },
  },
};
