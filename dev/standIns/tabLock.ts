import { SCOREBOARD } from '../../src/styles/palette';

const NOTICE_DELAY_MS = 1000;

function createNotice(): HTMLElement {
    const notice = document.createElement('p');
    notice.role = 'alert';
    notice.textContent = 'Mittmark is open in another tab. Close that tab, then reload this one.';
    notice.style.cssText = `position: fixed; inset: 40% 24px auto; text-align: center; font: 18px sans-serif; color: ${SCOREBOARD.chalk}`;
    return notice;
}

/** A browser lets one tab at a time open the database. Resolves once this tab is that one, and shows a notice until then. */
export function acquireTabLock(): Promise<void> {
    const notice = createNotice();
    const timer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);
    return new Promise((resolve) => {
        void navigator.locks.request('mittmark-database', () => {
            clearTimeout(timer);
            notice.remove();
            resolve();
            // The lock is held until this promise settles, which is when the tab closes.
            return new Promise<never>(() => undefined);
        });
    });
}
