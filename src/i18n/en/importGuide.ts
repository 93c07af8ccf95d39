import type { Catalog } from '../Catalog';
import type { importGuide as source } from '../es/importGuide';

export const importGuide: Catalog<typeof source> = {
  title: 'Import guide',
  shortcut: { title: 'Before you buy', summary: 'A guide to taxes and permits' },
  search: 'Search for a product or term',
  courierRate: {
    label: 'Ad valorem by courier or post',
    message:
      'It is the same rate for almost any product, on orders over US$ 200 and up to US$ 2,000.',
  },
  articlesHeading: 'The basics',
  categoriesHeading: 'Permits and duty by product',
  noMatch: {
    title: 'That isn’t in the guide',
    message:
      'Try a broader word, such as “clothing”. A product that isn’t listed may still need a permit: ask your courier or SUNAT.',
  },
  reviewNote:
    'Reviewed on {{date}}. This is guidance: confirm it with SUNAT or the agency named before you buy.',
  status: {
    permit: 'Needs a permit from {{agency}}',
    prohibited: 'Import prohibited',
    unrestricted: 'No known restrictions',
  },
  warning: {
    permit: '{{category}}: you need a permit from {{agency}}',
    prohibited: '{{category}}: import prohibited',
    open: 'See the guide',
  },
  statusMessage: {
    permit:
      'It is required even for orders of US$ 200 or less. Confirm with {{agency}} before you buy.',
    prohibited: 'It can’t be imported into Peru. Confirm with SUNAT before you buy.',
    unrestricted: 'We know of no permit for this category. Confirm with your courier or SUNAT.',
  },
  agencies: {
    MTC: 'The Ministry of Transport and Communications (MTC).',
    DIGEMID: 'The Ministry of Health’s medicines directorate (DIGEMID).',
    DIGESA: 'The Ministry of Health’s environmental health and food safety directorate (DIGESA).',
    SENASA: 'The National Agricultural Health Service (SENASA).',
    SUCAMEC: 'The regulator of weapons, ammunition and explosives for civilian use (SUCAMEC).',
  },
  permit: {
    agency: 'Who issues it',
    scope: 'What it covers',
    personalUse: 'For personal use',
    resale: 'For resale',
    resaleMessage: 'Personal allowances don’t cover resale.',
    wireless:
      'If the model is wireless, ask MTC: some radio devices need a permit and others are exempt.',
  },
  permits: {
    phones: {
      scope: 'Phones. They must also be registered with OSIPTEL.',
      personalUse: 'Up to 5 phones of approved models.',
    },
    radioDevices: {
      scope: 'Routers and other radio devices. Some are exempt.',
      personalUse: 'We have no confirmed allowance.',
    },
    cosmetics: {
      scope: 'Cosmetics and hygiene products.',
      personalUse: 'Up to 4 units a shipment and 3 shipments a year.',
    },
    medical: {
      scope: 'Medicines, vitamins, supplements and medical devices.',
      personalUse: 'You still need prior authorization.',
    },
    consumerHealth: {
      scope: 'Toys, school supplies, and packaged food and drink.',
      personalUse: 'We have no confirmed allowance.',
    },
    agricultural: {
      scope: 'Seeds, plants, animal products and pesticides.',
      personalUse: 'We found no allowance.',
    },
    weapons: {
      scope: 'Weapons and their parts, including air, paintball and stun guns.',
      personalUse: 'We found no allowance.',
    },
  },
  duty: {
    heading: 'Ad valorem',
    courier: 'By courier',
    courierMessage:
      'A flat rate on the CIF value, for orders over US$ 200 and up to US$ 2,000. IGV and IPM add 18 %.',
    ownRate: 'The product’s own rate',
    ownRateMessage:
      'From the 2022 tariff. It applies to cargo, to orders over US$ 2,000, to goods with excise tax (ISC), antidumping duty or a trade preference, and to restricted goods sent by post.',
    unknownRate: 'Ask SUNAT',
  },
  picker: { title: 'Category', search: 'Search for a product', none: 'No category' },
  categories: {
    phones: 'Phones',
    radioDevices: 'Routers and radio devices',
    laptops: 'Laptops',
    computerParts: 'Computer parts',
    earphones: 'Earphones',
    speakers: 'Speakers',
    chargers: 'Chargers',
    books: 'Books',
    cosmetics: 'Cosmetics',
    perfume: 'Perfume',
    hygiene: 'Hygiene products',
    toys: 'Toys',
    consoles: 'Game consoles',
    bags: 'Bags and backpacks',
    watches: 'Watches',
    sunglasses: 'Sunglasses',
    costumeJewelry: 'Costume jewelry',
    plasticArticles: 'Plastic articles',
    lithiumBatteries: 'Lithium batteries',
    televisions: 'Televisions',
    clothing: 'Clothing',
    householdTextiles: 'Household textiles',
    footwear: 'Footwear',
    medicines: 'Medicines',
    supplements: 'Vitamins and supplements',
    medicalDevices: 'Medical devices',
    schoolSupplies: 'School supplies',
    packagedFood: 'Packaged food and drink',
    plants: 'Seeds and plants',
    animalProducts: 'Animal products',
    pesticides: 'Pesticides',
    weapons: 'Weapons and parts',
    usedClothing: 'Used clothing and footwear for sale',
    usedCarParts: 'Used car parts',
    foreignPisco: 'Foreign drinks named pisco',
  },
  articles: {
    routes: {
      title: 'What you pay by order value',
      summary: 'Exempt, simplified and over US$ 2,000',
    },
    terms: { title: 'Customs terms', summary: 'FOB, CIF, ad valorem, IGV and more' },
    withoutRuc: { title: 'Importing without a RUC', summary: 'How often and how much' },
  },
  sections: {
    exemptRoute: {
      title: 'Exempt: up to US$ 200',
      body: 'If the shipment’s FOB value is US$ 200 or less, you pay no ad valorem, IGV or IPM. Your courier may still charge a clearance fee. SUNAT’s position is that this exemption is meant for personal use.',
    },
    simplifiedRoute: {
      title: 'Simplified: up to US$ 2,000',
      body: 'From US$ 200.01 you pay 4 % ad valorem on the whole CIF value, and 18 % IGV and IPM on CIF plus ad valorem. There is no advance IGV (percepción) by courier.',
    },
    fullDeclaration: {
      title: 'Over US$ 2,000',
      body: 'You need a full customs declaration. You pay the product’s own rate, 18 % IGV and IPM, and advance IGV (percepción): 3.5 %, 5 % for used goods, or 10 % on a first import or without a RUC.',
    },
    limit: {
      title: 'What counts toward the limit',
      body: 'The FOB value of the whole shipment counts, without international freight. Parcels in your name on the same manifest are added together.',
    },
    payment: {
      title: 'How taxes are paid',
      body: 'Taxes are stated in dollars and paid in soles, at the sell rate of the day you pay. Customs rounds each tax to a whole number, so the bill can differ by a dollar or two.',
    },
    fob: {
      title: 'FOB value',
      body: 'What your goods are worth when they leave the exporting country: their price, plus the inland shipping, handling and sales tax you pay there. It decides whether your order pays taxes.',
    },
    freight: {
      title: 'Freight',
      body: 'International transport to Peru. It doesn’t count toward the US$ 200 limit, but it is part of the tax base.',
    },
    insurance: {
      title: 'Insurance',
      body: 'What you pay to insure the shipment. If you don’t insure it, customs assumes a percentage of the FOB value, only to work out the taxes. Other importers use 0.75 % for electronics and 1.5 % otherwise; these are not official figures.',
    },
    cif: {
      title: 'CIF value',
      body: 'The FOB value plus freight and insurance. The taxes are calculated on it.',
    },
    adValorem: {
      title: 'Ad valorem',
      body: 'The customs duty: a percentage of the CIF value. By courier or post it is 4 % for almost any product.',
    },
    ipm: {
      title: 'IPM',
      body: 'The municipal promotion tax. It is charged together with IGV, on the same base.',
    },
    igv: {
      title: 'IGV',
      body: 'The general sales tax. It is calculated on the CIF value plus ad valorem, and adds up to 18 % with IPM.',
    },
    clearanceFee: {
      title: 'Clearance fee',
      body: 'What your courier charges for the paperwork, on exempt orders too: from US$ 4 to US$ 117 in the price lists reviewed. Like any service billed in Peru, it is outside the base of customs taxes.',
    },
    rucAllowance: {
      title: 'How much you can import',
      body: 'Without a RUC you can make three imports a year of up to US$ 1,000 FOB each, or a single one over US$ 1,000.',
    },
    rucExemptParcels: {
      title: 'Do exempt orders count?',
      body: 'It is unsettled whether orders of up to US$ 200 count among those three imports. If you buy often, ask SUNAT.',
    },
    taxRegime: {
      title: 'If you have a RUC',
      body: 'Under Nuevo RUS, as without a RUC, import IGV and IPM are a cost. Under RER, MYPE and the general regime they are a tax credit, and you owe IGV on each sale. Ad valorem is always a cost.',
    },
  },
};
