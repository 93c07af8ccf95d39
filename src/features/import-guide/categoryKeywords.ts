import type { Language } from '../../lib/Language';
import type { CategoryId } from './categories';

/**
 * Comma-separated product nouns, in the singular and without accents. `es` also holds the brand
 * names and loanwords that start a product name in Peru.
 */
const CATEGORY_KEYWORDS: Record<CategoryId, Record<Language, string>> = {
  phones: {
    es: 'celular, telefono celular, telefono movil, smartphone, iphone, redmi note',
    en: 'phone, cellphone, smartphone',
  },
  radioDevices: {
    es: 'router, modem, repetidor wifi, walkie talkie, radio transmisor',
    en: 'router, modem, wifi repeater, wifi extender, walkie talkie, two way radio',
  },
  laptops: {
    es: 'laptop, computadora portatil, macbook, chromebook',
    en: 'laptop, macbook, chromebook',
  },
  computerParts: {
    es: 'teclado, mouse, ssd, disco duro, disco solido, memoria ram, tarjeta grafica, tarjeta de video, placa madre',
    en: 'keyboard, mouse, ssd, hard drive, graphics card, motherboard, cpu',
  },
  earphones: {
    es: 'audifono, auricular, airpod',
    en: 'earphone, headphone, earbud, headset, airpod',
  },
  speakers: { es: 'parlante, altavoz, altavoces, barra de sonido', en: 'speaker, soundbar' },
  chargers: { es: 'cargador', en: 'charger, power adapter' },
  books: { es: 'libro, novela, diccionario', en: 'book, novel, textbook' },
  cosmetics: {
    es: 'cosmetico, maquillaje, labial, rimel, delineador, esmalte de unas, serum, crema facial, crema hidratante, protector solar, bloqueador solar, base de maquillaje, skincare',
    en: 'cosmetic, makeup, lipstick, lip gloss, eyeliner, nail polish, serum, face cream, moisturizer, sunscreen, skincare',
  },
  perfume: {
    es: 'perfume, colonia, fragancia',
    en: 'perfume, cologne, fragrance, eau de parfum, eau de toilette',
  },
  hygiene: {
    es: 'champu, shampoo, jabon, desodorante, pasta dental',
    en: 'shampoo, soap, deodorant, toothpaste',
  },
  toys: {
    es: 'juguete, muneca, muneco, peluche, rompecabezas, lego, funko, figura de accion, juego de mesa',
    en: 'toy, doll, puzzle, lego, action figure, board game',
  },
  consoles: {
    es: 'consola, playstation, ps5, xbox, nintendo switch',
    en: 'game console, gaming console, playstation, xbox, nintendo switch',
  },
  bags: {
    es: 'mochila, cartera, bolso, maleta, maletin, morral',
    en: 'backpack, handbag, tote bag, suitcase, purse',
  },
  watches: { es: 'reloj, smartwatch', en: 'watch, smartwatch' },
  sunglasses: { es: 'lentes de sol, gafas de sol', en: 'sunglasses' },
  costumeJewelry: {
    es: 'bisuteria, arete, pulsera, collar, anillo',
    en: 'costume jewelry, earring, bracelet, necklace',
  },
  plasticArticles: { es: 'taper, envase de plastico, envase plastico', en: 'plastic container' },
  lithiumBatteries: {
    es: 'bateria de litio, bateria externa, bateria portatil, power bank',
    en: 'lithium battery, lithium batteries, power bank',
  },
  televisions: { es: 'televisor, smart tv', en: 'television, smart tv' },
  clothing: {
    es: 'ropa, polo, polera, camisa, camiseta, blusa, casaca, chompa, pantalon, jean, vestido, falda, pijama',
    en: 'clothing, clothes, shirt, hoodie, sweater, jacket, pants, jeans, dress, skirt, leggings',
  },
  householdTextiles: {
    es: 'sabana, toalla, cortina, edredon, frazada, mantel',
    en: 'bed sheet, towel, curtain, duvet, blanket, tablecloth',
  },
  footwear: {
    es: 'calzado, zapatilla, zapato, sandalia, bota, botin',
    en: 'footwear, shoe, sneaker, sandal, boot',
  },
  medicines: {
    es: 'medicamento, medicina, antibiotico, ibuprofeno, paracetamol, minoxidil',
    en: 'medicine, medication, antibiotic, ibuprofen, minoxidil',
  },
  supplements: {
    es: 'vitamina, multivitaminico, suplemento, proteina, creatina, colageno, melatonina',
    en: 'vitamin, multivitamin, supplement, whey protein, protein powder, creatine, collagen, melatonin',
  },
  medicalDevices: {
    es: 'dispositivo medico, tensiometro, oximetro, glucometro, nebulizador, lentes de contacto',
    en: 'medical device, blood pressure monitor, oximeter, glucometer, nebulizer, contact lenses',
  },
  schoolSupplies: {
    es: 'utiles escolares, cuaderno, crayon, plumon, lapices de colores, plastilina',
    en: 'school supplies, crayon, colored pencil',
  },
  packagedFood: {
    es: 'alimento, comida, bebida, golosina, chocolate, galleta, caramelo, snack',
    en: 'food, drink, candy, cookie, snack',
  },
  plants: { es: 'semilla, planta, esqueje', en: 'seed, plant' },
  animalProducts: { es: 'carne, embutido, jamon, queso', en: 'meat, sausage, cheese' },
  pesticides: {
    es: 'plaguicida, pesticida, insecticida, herbicida, fungicida',
    en: 'pesticide, insecticide, herbicide, fungicide',
  },
  weapons: {
    es: 'arma, municion, rifle, carabina, pistola de aire comprimido, pistola de balines, pistola de paintball, pistola airsoft, taser',
    en: 'weapon, firearm, ammunition, rifle, air gun, airsoft gun, paintball gun, stun gun, taser',
  },
  usedClothing: {
    es: 'ropa usada, ropa de segunda mano, calzado usado, zapato usado, zapatilla usada',
    en: 'used clothing, used clothes, second hand clothes, used shoe, used sneaker',
  },
  usedCarParts: {
    es: 'autoparte usada, repuesto usado de auto',
    en: 'used car part, used auto part',
  },
  foreignPisco: { es: 'pisco', en: 'pisco' },
};

export function listKeywords(categoryId: CategoryId, language: Language): string[] {
  return CATEGORY_KEYWORDS[categoryId][language].split(', ');
}
