import type * as english from '../../en/starter-templates/fireSafety';

export const fireSafety: typeof english.fireSafety = {
  name: 'Recorrido de seguridad contra incendios',
  description:
    'Revisión visual de rutas de evacuación, alarmas y equipos entre mantenimientos profesionales.',
  items: {
    routes: {
      heading: 'Evacuación',
      label: 'Las rutas de evacuación y las escaleras están despejadas',
      reasons: 'Mercancía; Muebles; Basura',
      guidance: 'Recorra toda la ruta hasta el exterior. Retire lo que pueda sin riesgo.',
    },
    exits: {
      label: 'Las salidas abren con facilidad y sin llave',
      reasons: 'Con llave; Se atasca; Bloqueada por fuera',
      guidance: 'Abra cada una. Si tiene alarma, avise antes a seguridad.',
    },
    fireDoors: {
      label: 'Las puertas cortafuego cierran solas por completo',
      reasons: 'Trabada abierta; No engancha; Cierrapuertas dañado; Sellos dañados',
      guidance: 'Suelte la puerta a medio abrir. Debe cerrar contra el marco.',
    },
    signs: { label: 'Las señales de salida se ven', reasons: 'Faltan; Tapadas; Apagadas' },
    lighting: {
      label: 'Las luces de emergencia indican que están cargando',
      reasons: 'Indicador apagado; Dañadas; Tapadas',
    },
    panel: {
      heading: 'Alarmas y equipos',
      label: 'El panel de alarma está encendido y sin fallas',
      reasons: 'Indica una falla; Zona desactivada; Sin energía',
      guidance: 'Anote el mensaje de la pantalla. No reinicie el panel.',
    },
    callPoints: {
      label: 'Los pulsadores de alarma están visibles y al alcance',
      reasons: 'Obstruidos; Dañados; Sin señal',
    },
    detectors: {
      label: 'Los detectores y rociadores están libres',
      reasons: 'Tapados; Objetos muy cerca; Dañados',
      guidance: 'Lo almacenado debe quedar al menos 50 cm por debajo de un rociador.',
    },
    extinguishers: {
      label: 'Los extintores están en su lugar y cargados',
      reasons: 'Falta uno; Presión baja; Sello roto; Obstruido',
      guidance: 'La aguja debe estar en verde, con el pasador y su sello puestos.',
    },
    serviceTags: {
      label: 'El mantenimiento de los extintores está vigente',
      reasons: 'Vencido; Sin etiqueta',
    },
    combustibles: {
      heading: 'Prevención',
      label: 'El material combustible está lejos del calor y de los tableros eléctricos',
      reasons: 'Cartón o papel; Líquidos inflamables; Basura',
    },
    electrical: {
      label: 'Los cables y tomacorrientes se ven seguros',
      reasons: 'Sobrecarga; Cable dañado; Marcas de quemadura; Extensiones en cadena',
    },
    notices: {
      label: 'Las instrucciones de evacuación están a la vista',
      reasons: 'Faltan; Desactualizadas; Ilegibles',
    },
    actions: { heading: 'Cierre', label: 'Qué corrigió durante el recorrido' },
    signature: { label: 'Revisado por' },
  },
};
