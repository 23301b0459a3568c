/** Starts an optional side effect without awaiting it. A throw or rejection is logged and never reaches the caller. */
export function runBestEffort(effect: () => Promise<unknown> | void): void {
    const runEffect = async () => effect();
    runEffect().catch((error: unknown) => console.warn('Optional side effect failed', error));
}
