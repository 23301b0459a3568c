/** Keeps a name under the file systems' 255 bytes, at up to 4 bytes a code point. */
const MAX_PART_LENGTH = 50;

function listWords(text: string): string[] {
    const shortText = [...text].slice(0, MAX_PART_LENGTH).join('');
    return shortText.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
}

/** Keeps only letters and digits, in any script, so that typed text can never form a path. */
export function buildFileName(parts: string[], extension: 'png' | 'pdf' | 'json'): string {
    const words = parts.flatMap(listWords);
    return `${['Mittmark', ...words].join('-')}.${extension}`;
}
