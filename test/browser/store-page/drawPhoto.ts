interface PhotoOptions {
  emoji: string;
  hue: number;
  /** Adds detail at every scale, so that the photo and its downscaled sizes weigh what a camera's do. */
  hasGrain: boolean;
}

/** Runs in the browser. Returns a data URL, at the size and quality of an upload from the app. */
export function drawPhoto({ emoji, hue, hasGrain }: PhotoOptions) {
  const [width, height, jpegQuality] = [1200, 1600, 0.8];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');

  function drawProduct() {
    const backdrop = context.createLinearGradient(0, 0, width / 2, height);
    backdrop.addColorStop(0, `hsl(${hue} 60% 93%)`);
    backdrop.addColorStop(1, `hsl(${hue} 45% 82%)`);
    context.save();
    context.fillStyle = backdrop;
    context.fillRect(0, 0, width, height);
    Object.assign(context, {
      font: '640px sans-serif',
      textAlign: 'center',
      textBaseline: 'middle',
    });
    Object.assign(context, { shadowColor: '#0004', shadowBlur: 70, shadowOffsetY: 40 });
    context.fillText(emoji, width / 2, height / 2 + 40);
    context.restore();
  }

  function drawNoise(cellSize: number) {
    const noise = new ImageData(width / cellSize, height / cellSize);
    for (let offset = 0; offset < noise.data.length; offset += 4) {
      const gray = Math.random() * 255;
      noise.data.set([gray, gray, (gray + Math.random() * 255) / 2, 255], offset);
    }
    const layer = new OffscreenCanvas(noise.width, noise.height);
    layer.getContext('2d').putImageData(noise, 0, 0);
    context.globalAlpha = 0.19;
    context.drawImage(layer, 0, 0, width, height);
  }

  drawProduct();
  if (hasGrain) [16, 8, 4, 2].forEach(drawNoise);
  return canvas.toDataURL('image/jpeg', jpegQuality);
}
