export interface Album {
    requestPermission(): Promise<'granted' | 'denied'>;
    save(imageUri: string): Promise<void>;
    /** Opens the system page on which the user can grant the permission. */
    openPermissionSettings(): Promise<void>;
}
