export const importGuide = {
  title: 'Guía de importación',
  shortcut: {
    title: 'Antes de comprar',
    summary: 'Guía de impuestos y permisos',
  },
  search: 'Busca un producto o término',
  courierRate: {
    label: 'Ad valorem por courier o correo',
    message:
      'Es la misma tasa para casi todo producto, si tu pedido pasa de US$ 200 y llega hasta US$ 2,000.',
  },
  articlesHeading: 'Lo básico',
  categoriesHeading: 'Permisos y aranceles por producto',
  noMatch: {
    title: 'No está en la guía',
    message:
      'Prueba con una palabra más general, como «ropa». Que no aparezca aquí no significa que esté libre de permisos: consúltalo con tu courier o con SUNAT.',
  },
  reviewNote:
    'Revisado el {{date}}. Es una orientación: confírmala con SUNAT o con la entidad indicada antes de comprar.',
  status: {
    permit: 'Necesita permiso {{agency}}',
    prohibited: 'Importación prohibida',
    unrestricted: 'Sin restricciones conocidas',
  },
  warning: {
    permit: '{{category}}: necesitas permiso {{agency}}',
    prohibited: '{{category}}: importación prohibida',
    open: 'Ver en la guía',
  },
  statusMessage: {
    permit:
      'Se exige aunque tu pedido no pase de US$ 200. Confírmalo con {{agency}} antes de comprar.',
    prohibited: 'No se puede importar al Perú. Confírmalo con SUNAT antes de comprar.',
    unrestricted:
      'No conocemos un permiso para esta categoría. Confírmalo con tu courier o con SUNAT.',
  },
  agencies: {
    MTC: 'El Ministerio de Transportes y Comunicaciones (MTC).',
    DIGEMID: 'La Dirección General de Medicamentos, Insumos y Drogas (DIGEMID).',
    DIGESA: 'La Dirección General de Salud Ambiental e Inocuidad Alimentaria (DIGESA).',
    SENASA: 'El Servicio Nacional de Sanidad Agraria (SENASA).',
    SUCAMEC:
      'La superintendencia que controla armas, municiones y explosivos de uso civil (SUCAMEC).',
  },
  permit: {
    agency: 'Quién lo otorga',
    scope: 'A qué se aplica',
    personalUse: 'Para uso personal',
    resale: 'Para vender',
    resaleMessage: 'Los cupos de uso personal no cubren la reventa.',
    wireless:
      'Si el modelo es inalámbrico, consulta al MTC: algunos equipos de radio necesitan permiso y otros están exceptuados.',
  },
  permits: {
    phones: {
      scope: 'Celulares. Además deben registrarse ante OSIPTEL.',
      personalUse: 'Hasta 5 celulares de modelos homologados.',
    },
    radioDevices: {
      scope: 'Routers y otros equipos de radio. Algunos están exceptuados.',
      personalUse: 'No tenemos un cupo confirmado.',
    },
    cosmetics: {
      scope: 'Cosméticos y productos de higiene.',
      personalUse: 'Hasta 4 unidades por envío y 3 envíos al año.',
    },
    medical: {
      scope: 'Medicamentos, vitaminas, suplementos y dispositivos médicos.',
      personalUse: 'También necesitas una autorización previa.',
    },
    consumerHealth: {
      scope: 'Juguetes, útiles escolares, y alimentos y bebidas envasados.',
      personalUse: 'No tenemos un cupo confirmado.',
    },
    agricultural: {
      scope: 'Semillas, plantas, productos de origen animal y plaguicidas.',
      personalUse: 'No encontramos ningún cupo.',
    },
    weapons: {
      scope: 'Armas y sus partes, incluidas las de aire, de paintball y de descarga eléctrica.',
      personalUse: 'No encontramos ningún cupo.',
    },
  },
  duty: {
    heading: 'Ad valorem',
    courier: 'Por courier',
    courierMessage:
      'Tasa única sobre el valor CIF, si tu pedido pasa de US$ 200 y llega hasta US$ 2,000. Se suma el 18 % de IGV e IPM.',
    ownRate: 'Tasa del producto',
    ownRateMessage:
      'Según el arancel de 2022. Se aplica a la carga, a pedidos de más de US$ 2,000, a productos con ISC, derechos antidumping o una preferencia comercial, y a productos restringidos enviados por correo.',
    unknownRate: 'Consulta a SUNAT',
  },
  picker: { title: 'Categoría', search: 'Busca un producto', none: 'Ninguna' },
  categories: {
    phones: 'Celulares',
    radioDevices: 'Routers y equipos de radio',
    laptops: 'Laptops',
    computerParts: 'Partes de computadora',
    earphones: 'Audífonos',
    speakers: 'Parlantes',
    chargers: 'Cargadores',
    books: 'Libros',
    cosmetics: 'Cosméticos',
    perfume: 'Perfumes',
    hygiene: 'Productos de higiene',
    toys: 'Juguetes',
    consoles: 'Consolas de videojuegos',
    bags: 'Bolsos y mochilas',
    watches: 'Relojes',
    sunglasses: 'Lentes de sol',
    costumeJewelry: 'Bisutería',
    plasticArticles: 'Artículos de plástico',
    lithiumBatteries: 'Baterías de litio',
    televisions: 'Televisores',
    clothing: 'Ropa',
    householdTextiles: 'Textiles para el hogar',
    footwear: 'Calzado',
    medicines: 'Medicamentos',
    supplements: 'Vitaminas y suplementos',
    medicalDevices: 'Dispositivos médicos',
    schoolSupplies: 'Útiles escolares',
    packagedFood: 'Alimentos y bebidas envasados',
    plants: 'Semillas y plantas',
    animalProducts: 'Productos de origen animal',
    pesticides: 'Plaguicidas',
    weapons: 'Armas y sus partes',
    usedClothing: 'Ropa y calzado usados para vender',
    usedCarParts: 'Autopartes usadas',
    foreignPisco: 'Bebidas extranjeras llamadas pisco',
  },
  articles: {
    routes: {
      title: 'Cuánto pagas según tu pedido',
      summary: 'Exonerada, simplificada y más de US$ 2,000',
    },
    terms: { title: 'Términos de aduana', summary: 'FOB, CIF, ad valorem, IGV y más' },
    withoutRuc: { title: 'Importar sin RUC', summary: 'Cuántas veces y hasta cuánto' },
  },
  sections: {
    exemptRoute: {
      title: 'Exonerada: hasta US$ 200',
      body: 'Si el valor FOB del envío no pasa de US$ 200, no pagas ad valorem, IGV ni IPM. Tu courier igual puede cobrarte el desaduanaje. Según SUNAT, esta exoneración está pensada para uso personal.',
    },
    simplifiedRoute: {
      title: 'Simplificada: hasta US$ 2,000',
      body: 'Desde US$ 200.01 pagas 4 % de ad valorem sobre todo el valor CIF, y 18 % de IGV e IPM sobre el CIF más el ad valorem. Por courier no hay percepción (un adelanto del IGV).',
    },
    fullDeclaration: {
      title: 'Más de US$ 2,000',
      body: 'Necesitas una declaración aduanera completa. Pagas la tasa propia del producto, 18 % de IGV e IPM y una percepción (un adelanto del IGV): 3.5 %, 5 % si el producto es usado, o 10 % si es tu primera importación o no tienes RUC.',
    },
    limit: {
      title: 'Qué cuenta para el límite',
      body: 'Cuenta el valor FOB de todo el envío, sin el flete internacional. Los paquetes que llegan a tu nombre en un mismo manifiesto se suman.',
    },
    payment: {
      title: 'Cómo se pagan los impuestos',
      body: 'Los impuestos se calculan en dólares y se pagan en soles, al tipo de cambio de venta del día de pago. Aduanas redondea cada impuesto a un número entero, así que el cobro puede variar uno o dos dólares.',
    },
    fob: {
      title: 'Valor FOB',
      body: 'Lo que valen tus productos al salir del país de origen: su precio, más el envío interno, el manejo y el impuesto de venta que pagues allá. Decide si tu pedido paga impuestos.',
    },
    freight: {
      title: 'Flete',
      body: 'El transporte internacional hasta el Perú. No cuenta para el límite de US$ 200, pero sí entra en la base de los impuestos.',
    },
    insurance: {
      title: 'Seguro',
      body: 'Lo que pagas por asegurar el envío. Si no lo aseguras, aduanas presume un porcentaje del valor FOB solo para calcular los impuestos. Otros importadores usan 0.75 % para electrónica y 1.5 % para lo demás; no son cifras oficiales.',
    },
    cif: {
      title: 'Valor CIF',
      body: 'El valor FOB más el flete y el seguro. Sobre él se calculan los impuestos.',
    },
    adValorem: {
      title: 'Ad valorem',
      body: 'El arancel: un porcentaje del valor CIF. Por courier o correo es 4 % para casi todo producto.',
    },
    ipm: {
      title: 'IPM',
      body: 'Impuesto de Promoción Municipal. Se cobra junto con el IGV y sobre la misma base.',
    },
    igv: {
      title: 'IGV',
      body: 'Impuesto General a las Ventas. Se calcula sobre el valor CIF más el ad valorem, y con el IPM suma 18 %.',
    },
    clearanceFee: {
      title: 'Desaduanaje',
      body: 'Lo que cobra tu courier por el trámite, incluso en pedidos exonerados: de US$ 4 a US$ 117 en los tarifarios revisados. Como todo servicio facturado en el Perú, no entra en la base de los impuestos de aduana.',
    },
    rucAllowance: {
      title: 'Cuánto puedes importar',
      body: 'Sin RUC puedes hacer tres importaciones al año de hasta US$ 1,000 de valor FOB cada una, o una sola de más de US$ 1,000.',
    },
    rucExemptParcels: {
      title: '¿Cuentan los pedidos exonerados?',
      body: 'No está claro si los pedidos de hasta US$ 200 cuentan entre esas tres importaciones. Si compras seguido, consúltalo con SUNAT.',
    },
    taxRegime: {
      title: 'Si tienes RUC',
      body: 'En el Nuevo RUS, igual que sin RUC, el IGV y el IPM de la importación son un costo. En el RER, el régimen MYPE y el general son crédito fiscal, y pagas IGV por cada venta. El ad valorem siempre es un costo.',
    },
  },
} as const;
