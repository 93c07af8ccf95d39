export const settings = {
  theme: { title: 'Apariencia', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  currency: {
    title: 'Moneda',
    description: 'La moneda del precio unitario al empezar un cálculo.',
    USD: 'Dólares (US$)',
    PEN: 'Soles (S/)',
  },
  insurance: {
    title: 'Seguro',
    description:
      'El porcentaje de seguro al empezar un cálculo. Se aplica al valor FOB más el flete.',
    field: 'Porcentaje de seguro',
    invalid: 'Escribe un porcentaje entre 0 y 100.',
  },
  taxRegime: {
    title: 'Régimen',
    description: 'Se aplica a tus nuevos cálculos. Cada cotización guardada conserva el suyo.',
    standard: {
      short: 'Sin crédito fiscal',
      label: 'Particular o Nuevo RUS',
      description: 'El IGV y el IPM de la importación son parte de tu costo.',
    },
    igvFiler: {
      short: 'Declaro IGV',
      label: 'Declaro IGV (RER, MYPE o General)',
      description: 'El IGV y el IPM son crédito fiscal, y tu precio de venta incluye 18 % de IGV.',
    },
  },
  language: { title: 'Idioma', system: 'El del teléfono', es: 'Español', en: 'English' },
  notifications: {
    title: 'Notificaciones',
    granted: 'Activadas',
    denied: 'Bloqueadas',
    undetermined: 'Sin activar',
  },
  shortDisclaimer: 'Los resultados son estimados. El monto final lo determina la SUNAT.',
  about: {
    title: 'Acerca de Arribo',
    tagline: 'Calcula, rastrea y vende lo que importas al Perú.',
    version: 'Versión {{version}}',
    disclaimer: {
      title: 'Los resultados son estimados',
      body: 'El monto final lo determina la SUNAT, con el tipo de cambio del día de pago, y redondea cada tributo: puede variar en uno o dos dólares. Arribo no da asesoría legal, tributaria ni aduanera, y no está afiliado a la SUNAT ni a DHL.',
    },
    privacy: {
      title: 'Tus datos son tuyos',
      body: 'Tus cotizaciones, costos y avisos se guardan en tu teléfono y en sus copias de seguridad. A nuestro servidor solo llegan las guías que rastreas y, si abres una tienda, tu correo, tu WhatsApp, tus productos y tus fotos.',
    },
    price: {
      title: 'Gratis',
      body: 'Sin anuncios, sin pagos y sin herramientas que midan lo que haces.',
    },
    credits: {
      title: 'Fuentes y créditos',
      body: 'Tipo de cambio de la SUNAT. Rastreo de Deutsche Post DHL Group. Tipografía Inter (licencia SIL OFL) e íconos Lucide (licencia ISC).',
    },
  },
} as const;
