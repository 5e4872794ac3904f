import fc from 'fast-check';
import {runSimulation} from './simulation/runSimulation';
import {createScenarioArbitrary} from './simulation/scenario';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);
const TIMEOUT_MS = 5000 * RUN_COUNT;
const NO_FAULTS = {unexpectedErrors: [], blockedRecords: [], divergences: [], lostEditIds: [], leakedEditIds: []};

async function checkScenarios(phoneCount) {
    const totals = {editCount: 0, conflictCopyCount: 0};
    await fc.assert(
        fc.asyncProperty(createScenarioArbitrary(phoneCount), async (scenario) => {
            const {faults, editCount, conflictCopyCount} = await runSimulation(scenario);
            expect(faults).toEqual(NO_FAULTS);
            totals.editCount += editCount;
            totals.conflictCopyCount += conflictCopyCount;
        }),
        {numRuns: RUN_COUNT, endOnFailure: true},
    );
    return totals;
}

test(
    'three phones and two accounts converge with no lost, blocked or leaked edit',
    async () => {
        const {conflictCopyCount} = await checkScenarios(3);

        expect(conflictCopyCount).toBeGreaterThan(RUN_COUNT);
    },
    TIMEOUT_MS,
);

test(
    'one phone never produces a conflict copy',
    async () => {
        const {editCount, conflictCopyCount} = await checkScenarios(1);

        expect(editCount).toBeGreaterThan(RUN_COUNT);
        expect(conflictCopyCount).toBe(0);
    },
    TIMEOUT_MS,
);
