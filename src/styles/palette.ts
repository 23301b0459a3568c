import type { PitchType } from '../domain/pitchTypes';

// Plain values without React Native imports, so that the PDF report and the icon script share them with the screens.

export const NAVY = {
    50: '#f0f4f8',
    100: '#d9e2ec',
    200: '#bcccdc',
    300: '#9fb3c8',
    400: '#829ab1',
    500: '#627d98',
    600: '#486581',
    700: '#334e68',
    800: '#243b53',
    900: '#0B1F3A',
};

export const SCOREBOARD = {
    navy: '#0A1628',
    panel: '#1B2C4B',
    amber: '#F5A623',
    chalk: '#F0EDE6',
    dimChalk: '#C8C3BA',
    red: '#991b1b',
};

export const PITCH_COLORS: Record<PitchType, string> = { FB: '#ef4444', CB: '#8b5cf6', SL: '#3b82f6', CH: '#22c55e' };

const WHITE = '#ffffff';
const INK = '#111827';

export const LIGHT_COLORS = {
    background: '#f9fafb',
    surface: WHITE,
    text: INK,
    mutedText: '#4b5563',
    primary: NAVY[700],
    onPrimary: WHITE,
    tint: NAVY[50],
    strongTint: NAVY[100],
    selected: NAVY[600],
    onSelected: WHITE,
    header: NAVY[700],
    /** Text on the header and on the strike and ball fills. */
    onFill: WHITE,
    fieldOutline: '#6b7280',
    outline: '#d1d5db',
    divider: '#e5e7eb',
    backdrop: 'rgba(10, 22, 40, 0.6)',
    strike: '#15803d',
    ball: '#C62828',
    successText: '#166534',
    successTint: '#dcfce7',
    warningText: '#92400e',
    warningTint: '#fef3c7',
    dangerText: '#b91c1c',
    dangerTint: '#fee2e2',
    zonePanel: '#f5f5f0',
    zoneFrame: NAVY[800],
    zoneLine: NAVY[300],
    strikeCell: NAVY[100],
    ballCell: WHITE,
    /** By heat level. The levels differ in lightness, so they read without colour vision and in grey print. */
    heat: [
        { fill: WHITE, text: '#4b5563' },
        { fill: '#e1ecf8', text: INK },
        { fill: '#b3cfee', text: INK },
        { fill: '#7aa9dd', text: INK },
        { fill: '#3168a8', text: WHITE },
        { fill: '#153d6b', text: WHITE },
    ],
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
    ...LIGHT_COLORS,
    background: INK,
    surface: '#1f2937',
    text: '#f9fafb',
    mutedText: '#c3cad5',
    primary: NAVY[300],
    onPrimary: NAVY[900],
    tint: '#28364a',
    strongTint: NAVY[700],
    selected: NAVY[200],
    onSelected: NAVY[900],
    header: NAVY[800],
    fieldOutline: '#9ca3af',
    outline: '#4b5563',
    divider: '#374151',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    successText: '#86efac',
    successTint: '#14402a',
    warningText: '#fcd34d',
    warningTint: '#4a3410',
    dangerText: '#fca5a5',
    dangerTint: '#521d21',
    zonePanel: '#182233',
    zoneFrame: NAVY[100],
    zoneLine: NAVY[500],
    strikeCell: NAVY[700],
    ballCell: '#1f2937',
    heat: [
        { fill: '#1a2332', text: '#c3cad5' },
        { fill: '#203a5a', text: WHITE },
        { fill: '#2a5385', text: WHITE },
        { fill: '#3770b2', text: WHITE },
        { fill: '#8ab6e8', text: INK },
        { fill: '#d6e7fa', text: INK },
    ],
};
