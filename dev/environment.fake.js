/**
 * Creates a clock that advances one second per reading, and ids that count up.
 *
 * @param {string} [startTimestamp]
 * @returns {import('../src/core/sync/records.js').Environment}
 */
export function createFakeEnvironment(startTimestamp = '2027-01-09T10:00:00.000Z') {
    let readingCount = 0;
    let idCount = 0;

    return {
        getTimestamp: () => new Date(Date.parse(startTimestamp) + 1000 * readingCount++).toISOString(),
        createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    };
}
