import fc from 'fast-check';
import {Simulation} from './model/simulation';
import {USER_ACTIONS, createNote} from './model/user_actions';

// A fault point is a kill before or after one storage call, and a restart on the
// data that it leaves. For a longer run:
//   FAULT_POINT_COUNT=10000 npx jest test/reliability/fault_injection
// FIRST_SEED selects other scenarios, or repeats the one that failed.
const FAULT_POINT_COUNT = Number(process.env.FAULT_POINT_COUNT ?? 1000);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const TIMEOUT_MS = 120000 + FAULT_POINT_COUNT * 100;

const START_TIME = Date.UTC(2027, 0, 10);
const TRACE_LENGTH = 30;
// Longer than the 1 ms by which the app separates edits of the same moment.
const STEP_DURATION_MS = 20;

const failureArbitrary = fc.oneof(
  {arbitrary: fc.constant(false), weight: 5},
  {arbitrary: fc.constant(true), weight: 1},
);

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  choice: fc.nat(400),
  noteChoice: fc.nat(100),
  // One entry per storage call that completes before the next step. The other
  // calls stay in flight and overlap that step.
  failures: fc.array(failureArbitrary, {maxLength: 3}),
});

const scenarioArbitrary = fc.record({
  // Enough to exceed the limit of 10 open notes.
  initialNoteCount: fc.nat(12),
  // Slow storage completes calls in every nth step only, so that writes queue up.
  completionInterval: fc.constantFrom(1, 1, 5, 10),
  steps: fc.array(stepArbitrary, {minLength: 60, maxLength: 60}),
});

async function runStep(simulation, {actionName, choice, noteChoice, failures}) {
  simulation.trace.push(`${actionName}(${choice}, ${noteChoice})`);
  simulation.counts.actions += 1;
  simulation.plannedFailures = [...failures];
  await USER_ACTIONS[actionName](simulation, choice, noteChoice);
  await simulation.advanceTime(STEP_DURATION_MS);
  await simulation.completeCallsUntil(
    () => simulation.plannedFailures.length === 0,
  );
  simulation.assertStoreMatchesModel();
  if (simulation.pendingCalls.length === 0) {
    await simulation.checkIdleState();
  }
}

async function runScenario(simulation, scenario) {
  const {initialNoteCount, completionInterval, steps} = scenario;
  await simulation.startProcess();
  for (let count = 0; count < initialNoteCount; count += 1) {
    createNote(simulation);
  }
  await simulation.advanceTime(STEP_DURATION_MS);
  for (const [index, step] of steps.entries()) {
    const failures = index % completionInterval === 0 ? step.failures : [];
    await runStep(simulation, {...step, failures});
  }
}

/** Runs the scenario of `seed`. An error names the seed and the steps up to it. */
async function simulateSeed(seed) {
  jest.setSystemTime(START_TIME);
  // The mocks of React Native would retain the store of every scenario.
  jest.clearAllMocks();
  const [scenario] = fc.sample(scenarioArbitrary, {
    seed,
    numRuns: 1,
    unbiased: true,
  });
  const simulation = new Simulation();
  try {
    await runScenario(simulation, scenario);
  } catch (error) {
    const trace = simulation.trace.slice(-TRACE_LENGTH).join('\n');
    throw new Error(`seed ${seed} failed after:\n${trace}`, {cause: error});
  } finally {
    jest.clearAllTimers();
  }
  return simulation.counts;
}

test(
  `no saved text is lost at any of ${FAULT_POINT_COUNT} fault points`,
  async () => {
    const totals = {scenarios: 0, faultPoints: 0};
    while (totals.faultPoints < FAULT_POINT_COUNT) {
      const counts = await simulateSeed(FIRST_SEED + totals.scenarios);
      totals.scenarios += 1;
      for (const [name, count] of Object.entries(counts)) {
        totals[name] = (totals[name] ?? 0) + count;
      }
    }

    expect(totals.failedCalls).toBeGreaterThan(0);
    if (process.env.FAULT_POINT_COUNT) {
      console.info(totals);
    }
  },
  TIMEOUT_MS,
);
