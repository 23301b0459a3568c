import { router } from 'expo-router';
import type { Tab } from './domain/appState';

export function showTab(tab: Tab): void {
    router.navigate(`/${tab}`);
}

/** Closes every pushed screen and shows the tab. */
export function returnToTab(tab: Tab): void {
    router.dismissTo(`/${tab}`);
}

/** A screen that was opened by a link has no screen beneath it. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}
