import type { Browser } from '@playwright/test';

import { drawPhoto } from './drawPhoto';
import { publishStore } from './publishStore';

/** Emoji for the photo, name, price and stock, in the order of the listing: more than one page. */
const PRODUCTS: [string, string, string, number][] = [
  ['🎧', 'Audífonos Bluetooth', '89', 50],
  ['⌚', 'Reloj deportivo', '120', 10],
  ['📻', 'Parlante portátil', '65', 2],
  ['🎒', 'Mochila urbana', '85', 12],
  ['📷', 'Cámara instantánea con 20 películas', '349.90', 6],
  ['👟', 'Zapatillas para correr', '179.90', 14],
  ['🕶️', 'Lentes de sol polarizados', '49.90', 30],
  ['🎮', 'Mando inalámbrico', '135', 1],
  ['💻', 'Laptop de 14 pulgadas', '1899', 4],
  ['⌨️', 'Teclado mecánico compacto', '159', 9],
  ['🖱️', 'Mouse silencioso', '39.90', 40],
  ['🔋', 'Batería externa 20000 mAh', '79', 25],
  ['🔦', 'Linterna recargable', '35', 18],
  ['🧢', 'Gorra de algodón', '29.90', 22],
  ['🎤', 'Micrófono para karaoke', '72.50', 8],
  ['🧳', 'Maleta de cabina', '219', 5],
  ['💡', 'Foco inteligente wifi', '32', 60],
  ['🛹', 'Skate de arce', '189', 7],
  ['☂️', 'Paraguas plegable', '27', 16],
  ['⏰', 'Despertador clásico', '42', 11],
  ['🧸', 'Oso de peluche', '55', 13],
  ['👜', 'Cartera de cuero', '149', 6],
  ['🎸', 'Guitarra eléctrica', '699', 4],
  ['🔭', 'Telescopio para principiantes', '410', 5],
  ['🏓', 'Set de ping pong', '58', 20],
  ['🛴', 'Scooter plegable', '520', 0],
];

const DESCRIPTION =
  'Producto importado, nuevo y sellado. Incluye accesorios y manual en español.\n\n' +
  'Garantía de 6 meses. Entrega en Lima en 24 horas.';

/** Publishes a store with every setting and a photo of each product. The first has a gallery. */
export async function publishSampleStore(
  serverUrl: string,
  browser: Browser,
  { hasGrain }: { hasGrain: boolean },
) {
  const store = await publishStore(serverUrl, {
    description: 'Envíos a todo el Perú',
    paymentMethods: ['yape', 'plin', 'transfer', 'cash'],
    complaintsBookUrl: 'https://example.com/libro-de-reclamaciones',
  });
  const canvasPage = await browser.newPage();
  const products = [];
  for (const [index, [emoji, name, pricePen, stock]] of [...PRODUCTS.entries()].reverse()) {
    const photos = [];
    while (photos.length < (index === 0 ? 4 : 1)) {
      const hue = 215 + (index + photos.length) * 163;
      const uri = await canvasPage.evaluate(drawPhoto, { emoji, hue, hasGrain });
      const image = { uri, name: 'photo.jpg', type: 'image/jpeg' };
      photos.push((await store.api.uploadPhoto(image, () => {})).id);
    }
    products[index] = await store.addProduct(name, {
      description: DESCRIPTION,
      pricePen,
      stock,
      photos,
    });
  }
  await canvasPage.close();
  return { url: store.url, productUrl: products[0].url, soldOutProductUrl: products.at(-1).url };
}

export type SampleStore = Awaited<ReturnType<typeof publishSampleStore>>;
