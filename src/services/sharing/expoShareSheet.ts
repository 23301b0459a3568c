import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN, PAGE_SIZES } from '../report/page';
import type { ShareSheet } from './shareSheet';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Call at launch. A receiving app may still be reading a file after the share sheet has closed. */
export function deleteOldExports(): void {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
}

export function createExpoShareSheet(): ShareSheet {
    let isOpen = false;

    async function shareFile(fileName: string, mimeType: string, writeFile: (file: File) => Promise<void> | void): Promise<void> {
        // Android rejects a second share while one is open.
        if (isOpen) return;
        isOpen = true;
        try {
            const directory = getExportDirectory();
            directory.create({ idempotent: true });
            const file = new File(directory, fileName);
            await writeFile(file);
            await shareAsync(file.uri, { mimeType });
        } finally {
            isOpen = false;
        }
    }

    return {
        shareImage: (imageUri, fileName) =>
            shareFile(fileName, 'image/png', (file) => new File(imageUri).copy(file, { overwrite: true })),
        shareJson: (json, fileName) => shareFile(fileName, 'application/json', (file) => file.write(json)),
        sharePdf: (html, fileName, paperSize) =>
            shareFile(fileName, 'application/pdf', async (file) => {
                // Only iOS reads `margins`. Android takes the same value from the report's @page rule.
                const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
                // Without textZoom, Android's web view follows the system font size and the page overflows.
                const { uri } = await printToFileAsync({ html, margins, textZoom: 100, ...PAGE_SIZES[paperSize] });
                await new File(uri).move(file, { overwrite: true });
            }),
    };
}
