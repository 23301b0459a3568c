import type { ShareSheet } from '../../src/services/sharing/shareSheet';
import { downloadFile } from './download';

function downloadText(text: string, fileName: string, type: string): void {
    const url = URL.createObjectURL(new Blob([text], { type }));
    downloadFile(url, fileName);
    URL.revokeObjectURL(url);
}

export const browserShareSheet: ShareSheet = {
    shareImage: async (imageUri, fileName) => downloadFile(imageUri, fileName),
    shareJson: async (json, fileName) => downloadText(json, fileName, 'application/json'),
    // A page cannot print to a file, so this delivers the HTML that a phone prints.
    sharePdf: async (html, fileName) => downloadText(html, fileName.replace(/\.pdf$/, '.html'), 'text/html'),
};
