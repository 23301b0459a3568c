export interface Voice {
    /** Replaces whatever is being spoken. */
    speak(text: string): Promise<void>;
}
