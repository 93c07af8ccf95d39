import type { Browser } from '@playwright/test';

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

/** Runs in the browser. Returns a 1280 px JPEG as a data URL. */
function drawPhoto({ emoji, hue }: { emoji: string; hue: number }) {
  const side = 1280;
  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
  const context = canvas.getContext('2d');
  const backdrop = context.createLinearGradient(0, 0, side / 2, side);
  backdrop.addColorStop(0, `hsl(${hue} 60% 93%)`);
  backdrop.addColorStop(1, `hsl(${hue} 45% 82%)`);
  context.fillStyle = backdrop;
  context.fillRect(0, 0, side, side);
  Object.assign(context, { font: '640px sans-serif', textAlign: 'center', textBaseline: 'middle' });
  Object.assign(context, { shadowColor: '#0004', shadowBlur: 70, shadowOffsetY: 40 });
  context.fillText(emoji, side / 2, side / 2 + 40);
  return canvas.toDataURL('image/jpeg');
}

/** Publishes a store with every setting and a photo of each product. The first has a gallery. */
export async function publishSampleStore(serverUrl: string, browser: Browser) {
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
      const uri = await canvasPage.evaluate(drawPhoto, { emoji, hue });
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
