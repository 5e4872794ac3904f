import fc from 'fast-check';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_STEP_COUNT = 1600;

const WEIGHTS_BY_ACTION = {
    deliver: 450,
    drop: 30,
    delay: 20,
    sync: 200,
    create: 15,
    edit: 150,
    delete: 8,
    corrupt: 4,
    signIn: 16,
    signOut: 3,
    revoke: 1,
    crash: 10,
};

/** Generates the clock offsets and the steps of one run. `selector` picks the record, message or account. */
export function createScenarioArbitrary(phoneCount) {
    const step = fc.record({
        action: fc.oneof(
            ...Object.entries(WEIGHTS_BY_ACTION).map(([action, weight]) => ({weight, arbitrary: fc.constant(action)})),
        ),
        phoneIndex: fc.nat(phoneCount - 1),
        selector: fc.nat(999),
    });
    return fc.noBias(
        fc.record({
            clockOffsetsMs: fc.array(fc.integer({min: -DAY_MS, max: DAY_MS}), {
                minLength: phoneCount,
                maxLength: phoneCount,
            }),
            steps: fc.array(step, {maxLength: MAX_STEP_COUNT, size: 'max'}),
        }),
    );
}
