export type Random = ReturnType<typeof createRandom>;

/** A seeded Park–Miller generator, so that invented data is the same on every run. */
export function createRandom(seed: number) {
    const modulus = 2 ** 31 - 1;
    let state = (seed % (modulus - 1)) + 1;

    /** In [0, 1). */
    function nextFraction(): number {
        state = (state * 48271) % modulus;
        return state / modulus;
    }

    /** In [0, bound). */
    const nextInteger = (bound: number) => Math.floor(nextFraction() * bound);

    return {
        nextFraction,
        nextInteger,
        nextId: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(16).toString(16)),
        pickItem: <Item>(items: readonly Item[]) => items[nextInteger(items.length)] as Item,
    };
}
