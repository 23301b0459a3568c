import type { RefObject } from 'react';
import type { View } from 'react-native';

export type ViewRef = RefObject<View | null>;

export interface ViewCapture {
    /** Captures the view as a temporary PNG, which is released once `consumeImage` settles. */
    captureImage(viewRef: ViewRef, consumeImage: (imageUri: string) => Promise<void>): Promise<void>;
}
