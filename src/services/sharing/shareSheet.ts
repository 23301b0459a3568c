import type { PaperSize } from '../../domain/settings';

/** The methods resolve alike whether the user shared the file or cancelled. */
export interface ShareSheet {
    shareImage(imageUri: string, fileName: string): Promise<void>;
    sharePdf(html: string, fileName: string, paperSize: PaperSize): Promise<void>;
    shareJson(json: string, fileName: string): Promise<void>;
}
