import { mkdirSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { LOGO_CELLS } from '../src/styles/logo';
import { NAVY, SCOREBOARD } from '../src/styles/palette';

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE = 1024;

interface IconOptions {
    /** The logo's share of the image's width. */
    scale: number;
    background?: string;
    ballColor?: string;
}

function drawIcon({ scale, background = 'none', ballColor = SCOREBOARD.amber }: IconOptions): string {
    const side = 100 / scale;
    const origin = (100 - side) / 2;
    const cells = LOGO_CELLS.map(({ rect, isBall }) => {
        const attributes = Object.entries(rect).map(([name, value]) => `${name}="${value}"`);
        return `<rect ${attributes.join(' ')} fill="${isBall ? ballColor : SCOREBOARD.chalk}"/>`;
    });
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${origin} ${origin} ${side} ${side}">
        <rect x="${origin}" y="${origin}" width="${side}" height="${side}" fill="${background}"/>${cells.join('')}</svg>`;
}

// Android crops an adaptive icon to a circle of 61% of its width.
const ICONS: Record<string, IconOptions> = {
    icon: { scale: 0.72, background: NAVY[900] },
    'adaptive-icon': { scale: 0.5 },
    'monochrome-icon': { scale: 0.5, ballColor: SCOREBOARD.chalk },
    splash: { scale: 0.8 },
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, options] of Object.entries(ICONS)) {
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, new Resvg(drawIcon(options)).render().asPng());
}
