// Draws every icon, and the splash screen's picture, from the app's own logo and colour.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { BROWSER } from '../../test/support/browser';

/** `mark` is the share of the picture's width that the logo's own square takes. */
interface Picture { path: string; size: number; tile: keyof typeof TILES; mark?: number }

async function quote(file: string, pattern: RegExp): Promise<string> {
  const found = pattern.exec(await readFile(file, 'utf8'))?.[1];
  if (found === undefined)
    throw new Error(`${file} has nothing that matches ${pattern}`);
  return found;
}

const LOGO = 'src/components/ui/logo.tsx';
const svg = (await quote(LOGO, /(<Svg.*<\/Svg>)/s)).replace(/=\{(.*?)\}/g, '="$1"').replace(/stroke(?=[A-Z])/g, 'stroke-');
const rounding = Number(await quote(LOGO, /borderRadius: size \* ([\d.]+)/));
const fill = await quote('src/global.css', /--color-fill: (#\w+)/);

const TILES = { none: '', square: `background: ${fill}`, rounded: `background: ${fill}; border-radius: ${rounding * 100}%` };

const PICTURES: Picture[] = [
  { path: 'assets/icon.png', size: 1024, tile: 'square' },
  // Android shows the middle 72 of this layer's 108 points. Being white on nothing, it is the monochrome layer too.
  { path: 'assets/icon-foreground.png', size: 1024, tile: 'none', mark: 72 / 108 },
  { path: 'assets/splash.png', size: 512, tile: 'rounded' },
  { path: 'public/icons/favicon.png', size: 64, tile: 'rounded', mark: 1.2 },
  { path: 'public/icons/apple-touch.png', size: 180, tile: 'square' },
  { path: 'public/icons/192.png', size: 192, tile: 'rounded' },
  { path: 'public/icons/512.png', size: 512, tile: 'rounded' },
  { path: 'public/icons/maskable.png', size: 512, tile: 'square', mark: 0.85 },
];

const browser = await chromium.launch(BROWSER);
for (const { path, size, tile, mark = 1 } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>div { position: fixed; inset: 0; ${TILES[tile]} } svg { width: 100%; height: 100%; scale: ${mark} }</style><div>${svg}</div>`);
  await page.screenshot({ path, omitBackground: tile !== 'square' });
}
await browser.close();
