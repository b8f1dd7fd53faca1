import type * as english from '../../en/starter-templates/patientRoom';

export const patientRoom: typeof english.patientRoom = {
  name: 'Habitación de paciente',
  description:
    'Superficies de contacto frecuente y riesgos de infección, tras la limpieza diaria o de alta.',
  items: {
    cleanType: {
      heading: 'Al entrar',
      label: 'Tipo de limpieza',
      options: 'Diaria; Por alta; De aislamiento',
      guidance:
        'Siga las precauciones indicadas en la puerta. No incluya a pacientes ni sus datos en notas o fotos.',
    },
    bodyFluids: {
      label: 'Sin sangre ni fluidos corporales en ninguna superficie',
      reasons: 'En la cama; En el piso; En un equipo; En el baño',
      guidance: 'Avise de inmediato a enfermería y pida que se limpie antes de irse.',
    },
    handHygiene: {
      label: 'Hay gel, jabón y toallas',
      reasons: 'Sin gel; Sin jabón; Sin toallas; Dispensador dañado',
    },
    bedRails: {
      heading: 'Superficies de contacto frecuente',
      label: 'Barandas, estructura y controles de la cama',
      reasons: 'Suciedad; Polvo; Restos de cinta',
      guidance: 'Revise la parte inferior de cada baranda y las uniones.',
    },
    callButton: {
      label: 'Timbre, teléfono y control remoto',
      reasons: 'Suciedad; Pegajosos; Cable dañado',
    },
    table: {
      label: 'Mesa de cama, mesa de noche y silla',
      reasons: 'Restos de comida; Polvo; Tapizado roto',
      guidance:
        'Incluya la parte inferior de la mesa, las manijas de los cajones y los apoyabrazos.',
    },
    handles: { label: 'Manijas e interruptores', reasons: 'Huellas; Mugre' },
    equipment: {
      label: 'Portasueros y equipos junto a la cama',
      reasons: 'Salpicaduras; Polvo; Ruedas sucias',
      guidance: 'No toque los equipos que estén en uso.',
    },
    mattress: {
      heading: 'Habitación y baño',
      label: 'Colchón, almohadas y ropa de cama',
      reasons: 'Manchas; Funda rota; Humedad',
      guidance:
        'Tras un alta, revise ambos lados del colchón. Si la funda está rota, hay que cambiarlo.',
    },
    curtains: {
      label: 'Cortinas divisorias y persianas',
      reasons: 'Manchas; Cambio vencido; Descolgadas',
    },
    highLevel: {
      label: 'Rejillas, lámparas y repisas altas',
      reasons: 'Polvo; Telarañas; Techo manchado',
    },
    floor: { label: 'Piso, esquinas y debajo de la cama', reasons: 'Polvo; Basura; Derrames' },
    toilet: {
      label: 'Inodoro, descarga y barras de apoyo',
      reasons: 'Suciedad; Sarro; Barra floja',
    },
    basin: {
      label: 'Lavabo, grifos y ducha',
      reasons: 'Restos de jabón; Sarro; Moho; Desagüe lento',
    },
    sharps: {
      heading: 'Residuos y entrega',
      label: 'Punzocortantes en su contenedor',
      reasons: 'Objeto fuera del contenedor; Sobre la línea de llenado; Contenedor suelto',
      guidance:
        'Solo mire. Nunca meta la mano en un contenedor ni recoja un punzocortante con la mano.',
    },
    waste: {
      label: 'Residuos y ropa sucia retirados',
      reasons: 'Sin vaciar; Bolsa incorrecta; Bote sucio',
    },
    signature: { label: 'Responsable de enfermería' },
  },
};
