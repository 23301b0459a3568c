/** A browser has no announcement API, so this writes to an off-screen live region. */
export function createBrowserAnnouncer(): (text: string) => void {
    const region = document.createElement('div');
    region.role = 'status';
    region.ariaLive = 'polite';
    region.style.cssText = 'position: fixed; width: 0; height: 0; overflow: hidden';
    document.body.append(region);
    return (text) => {
        region.textContent = text;
    };
}
