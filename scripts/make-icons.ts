// Draws every icon from one mark: a heart cut between two players, leaning like the app's marks.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';

const GROUND = '#0E1013';
const WHITE = '#F4F5F7';
const YELLOW = '#FFD426';

// The mark is 100 units wide and centred on the origin. The signs are holes, so that the icons
// that Android tints in one colour keep them.
const LEFT_HALF = 'M-2.5-27L-16-40H-36L-50-26V1L-2.5 48Z';
const RIGHT_HALF = 'M2.5-27L16-40H36L50-26V1L2.5 48Z';
const MINUS = 'M-39-12H-13V-4H-39Z';
const PLUS = 'M13-12H22V-21H30V-12H39V-4H30V5H22V-4H13Z';

interface Drawing {
  /** The mark's share of the picture's width. */
  scale: number;
  /** The ground's corner radius in percent. Without it the ground is transparent. */
  corner?: number;
  oneColour?: boolean;
}

function draw({ scale, corner, oneColour }: Drawing): string {
  const ground =
    corner === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${GROUND}"/>`;
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">',
    ground,
    `<g transform="scale(${scale}) translate(-2) skewX(-10)" fill-rule="evenodd">`,
    `<path d="${LEFT_HALF}${MINUS}" fill="${oneColour ? '#FFF' : WHITE}"/>`,
    `<path d="${RIGHT_HALF}${PLUS}" fill="${oneColour ? '#FFF' : YELLOW}"/>`,
    '</g></svg>',
  ].join('');
}

const SQUARE: Drawing = { scale: 0.68, corner: 0 };
const ROUNDED: Drawing = { scale: 0.68, corner: 22 };
/** Android may cut away all but a circle of 61% of an adaptive icon. */
const ADAPTIVE: Drawing = { scale: 0.42 };

const PICTURES: [file: string, pixels: number, drawing: Drawing][] = [
  ['assets/icons/icon.png', 1024, SQUARE],
  ['assets/icons/adaptive.png', 1024, ADAPTIVE],
  ['assets/icons/monochrome.png', 1024, { ...ADAPTIVE, oneColour: true }],
  ['assets/icons/notification.png', 96, { scale: 0.88, oneColour: true }],
  ['assets/icons/splash.png', 1024, ROUNDED],
  ['public/icons/apple-touch-icon.png', 180, SQUARE],
  ['public/icons/icon-192.png', 192, ROUNDED],
  ['public/icons/icon-512.png', 512, ROUNDED],
  ['public/icons/maskable-512.png', 512, { scale: 0.54, corner: 0 }],
];

async function writeIcons(): Promise<void> {
  writeFileSync('public/icons/icon.svg', `${draw({ scale: 0.8, corner: 18 })}\n`);

  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [path, pixels, drawing] of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<body style="margin: 0">${draw(drawing)}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
