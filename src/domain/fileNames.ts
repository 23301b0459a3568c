/** Keeps only letters and digits, in any script, so that typed text can never form a path. */
export function buildFileName(parts: string[], extension: 'png' | 'pdf' | 'json'): string {
    const words = parts.flatMap((part) => part.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []);
    return `${['Mittmark', ...words].join('-')}.${extension}`;
}
