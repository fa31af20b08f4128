// Renders the PNG files that app.config.js names from the SVG files in assets/source.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import appConfig from '../app.config';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const { backgroundColor } = appConfig.android.adaptiveIcon;

/** `scale` is the source's share of the image width. Android crops the adaptive and splash icons to a circle. */
const ICONS = [
  { fileName: 'icon.png', sourceName: 'mark.svg', size: 1024, scale: 0.7, background: backgroundColor },
  { fileName: 'adaptive-icon.png', sourceName: 'mark.svg', size: 1024, scale: 0.43 },
  { fileName: 'splash-icon.png', sourceName: 'mark.svg', size: 1024, scale: 0.62 },
  { fileName: 'notification-icon.png', sourceName: 'notification.svg', size: 96, scale: 1 },
];

function renderIcon({ sourceName, size, scale, background }) {
  const source = readFileSync(path.join(ASSET_DIRECTORY, 'source', sourceName), 'utf8');
  const margin = (size * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g transform="translate(${margin} ${margin}) scale(${scale})">${source}</g>
  </svg>`;
  return new Resvg(svg, { background, font: { loadSystemFonts: false } }).render().asPng();
}

for (const icon of ICONS) {
  writeFileSync(path.join(ASSET_DIRECTORY, icon.fileName), renderIcon(icon));
}
