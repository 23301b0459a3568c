import { DARK_COLORS, LIGHT_COLORS, SCOREBOARD } from '../../src/styles/palette';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
    const [red, green, blue] = [1, 3, 5].map((index) => {
        const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
    const luminances = colors.map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
    test.each(colors.heat)('text on heat shade $fill has a contrast of 4.5', ({ fill, text }) => {
        expect(getContrast(fill, text)).toBeGreaterThanOrEqual(4.5);
    });

    test('each heat shade is further from the first in lightness', () => {
        const contrasts = colors.heat.map(({ fill }) => getContrast(fill, colors.heat[0].fill));
        contrasts.slice(1).forEach((contrast, index) => expect(contrast).toBeGreaterThan(contrasts[index] * 1.15));
    });

    test.each([
        ['onFill', 'strike'],
        ['onFill', 'ball'],
        ['mutedText', 'strikeCell'],
        ['successText', 'successTint'],
        ['warningText', 'warningTint'],
        ['dangerText', 'dangerTint'],
    ])('%s on %s has a contrast of 4.5', (text, fill) => {
        expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
    });
});

test.each([
    ['chalk', 'navy'],
    ['dimChalk', 'panel'],
    ['amber', 'navy'],
    ['chalk', 'red'],
])('scoreboard %s on %s has a contrast of 7', (text, fill) => {
    expect(getContrast(SCOREBOARD[text], SCOREBOARD[fill])).toBeGreaterThanOrEqual(7);
});
