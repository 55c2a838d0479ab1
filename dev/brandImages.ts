// Draws every icon, splash image and the lock-screen artwork from assets/source/icon.svg and the theme's colours.
import { readFile, writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import { darkColors as dark, lightColors as light } from '../apps/mobile/src/theme/colors';

interface Picture {
  pixels: number;
  /** The size of the mark, against its size in the source. */
  scale?: number;
  ground?: string;
  inks: { page: string; ear: string; sound: string };
  /** Turns brightness into opacity, for systems that read only an icon's shape. */
  stencil?: boolean;
}

const assets = new URL('../apps/mobile/assets/', import.meta.url);
const source = await readFile(new URL('source/icon.svg', assets), 'utf8');

const onAccent = { page: light.paper, ear: dark.accent, sound: light.accent };
const onLight = { page: light.accent, ear: dark.accent, sound: light.paper };
const onDark = { page: dark.accent, ear: light.accent, sound: dark.paper };
const greys = { page: 'white', ear: 'gray', sound: 'black' };

// Android may crop an adaptive icon to a circle 61% as wide.
const ADAPTIVE_SCALE = 0.62;

const pictures: Record<string, Picture> = {
  icon: { pixels: 1024, ground: light.accent, inks: onAccent },
  'icon-dark': { pixels: 1024, inks: onDark },
  'icon-tinted': { pixels: 1024, ground: 'black', inks: greys },
  'adaptive-foreground': { pixels: 1024, scale: ADAPTIVE_SCALE, inks: onAccent },
  'adaptive-monochrome': { pixels: 1024, scale: ADAPTIVE_SCALE, inks: greys, stencil: true },
  'splash-light': { pixels: 1024, scale: 0.8, inks: onLight },
  'splash-dark': { pixels: 1024, scale: 0.8, inks: onDark },
  'lock-screen': { pixels: 768, scale: 0.8, ground: light.accent, inks: onAccent },
};

function compose({ scale = 1, ground = 'none', inks, stencil }: Picture): string {
  const mark = `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${source}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <style>
      .ground { fill: none } .page { fill: ${inks.page} } .ear { fill: ${inks.ear} } .sound { stroke: ${inks.sound} }
    </style>
    <rect width="1024" height="1024" fill="${ground}"/>
    ${stencil ? `<mask id="mark">${mark}</mask><rect width="1024" height="1024" mask="url(#mark)"/>` : mark}
  </svg>`;
}

async function save(name: string, svg: string, pixels: number): Promise<void> {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixels }, font: { loadSystemFonts: false } });
  await writeFile(new URL(`${name}.png`, assets), image.render().asPng());
}

await save('favicon', source, 96);
for (const pixels of [16, 32, 48, 96, 128]) await save(`../../extension/public/icon/${pixels}`, source, pixels);
for (const [name, picture] of Object.entries(pictures)) await save(name, compose(picture), picture.pixels);
