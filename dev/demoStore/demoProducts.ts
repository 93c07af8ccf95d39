import type { ApiSchemas } from '../../src/api/types';
import {
  drawBackpack,
  drawBottle,
  drawHeadphones,
  drawLamp,
  drawScene,
  drawSpeaker,
  drawWatch,
} from './illustrations';

interface DemoProduct extends Omit<ApiSchemas['ProductInput'], 'photos'> {
  illustrations: string[];
}

/** In the order in which the store lists them. */
export const demoProducts: DemoProduct[] = [
  {
    name: 'Audífonos inalámbricos con cancelación de ruido',
    description:
      'Hasta 40 horas de batería y carga rápida por USB-C.\nIncluyen estuche. En verde, arena y azul.',
    pricePen: '189.90',
    stock: 12,
    illustrations: [
      drawScene(drawHeadphones('#1F6B5E'), '#CFE6DD'),
      drawScene(drawHeadphones('#C9A988'), '#F0E4D6'),
      drawScene(drawHeadphones('#34508C'), '#D5DFF2'),
    ],
  },
  {
    name: 'Reloj inteligente',
    description: 'Pantalla AMOLED, ritmo cardiaco y 7 días de batería. Resistente al agua.',
    pricePen: '149.00',
    stock: 8,
    illustrations: [
      drawScene(drawWatch('#F07A5A'), '#F9DDD0'),
      drawScene(drawWatch('#3B4650'), '#DDE2E6'),
    ],
  },
  {
    name: 'Parlante Bluetooth portátil',
    description: 'Resiste salpicaduras y suena 12 horas con una carga.',
    pricePen: '120.00',
    stock: 2,
    illustrations: [drawScene(drawSpeaker('#3563C4'), '#D3E1F7')],
  },
  {
    name: 'Mochila para laptop de 15"',
    description: 'Tela impermeable, espalda acolchada y bolsillo oculto.',
    pricePen: '99.90',
    stock: 15,
    illustrations: [drawScene(drawBackpack('#E3A52B'), '#F8EBC8')],
  },
  {
    name: 'Tomatodo térmico 750 ml',
    description: 'Acero inoxidable. Frío por 24 horas, caliente por 12.',
    pricePen: '45.00',
    stock: 30,
    illustrations: [drawScene(drawBottle('#8466C9'), '#E3DBF4')],
  },
  {
    name: 'Lámpara de mesa recargable',
    description: 'Luz cálida con tres intensidades.',
    pricePen: '79.00',
    stock: 0,
    illustrations: [drawScene(drawLamp('#C8553D'), '#EFD9CB')],
  },
  {
    name: 'Tomatodo térmico 1 L (por llegar)',
    pricePen: '0',
    visible: false,
    illustrations: [drawScene(drawBottle('#1F6B5E'), '#CFE6DD')],
  },
];
