export interface Display {
    setKeepAwake(isEnabled: boolean): Promise<void>;
    /** Lifts the portrait lock that the app starts with. */
    allowRotation(): Promise<void>;
    hideSplashScreen(): void;
}
