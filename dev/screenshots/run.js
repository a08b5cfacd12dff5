// Usage: npm run screenshots [-- <filter>...]
// A filter is a part of a scene's or a variant's name: `-- manager night_de`.

const fs = require('node:fs');
const os = require('node:os');
const {launchBrowser} = require('../driver');
const {startServer} = require('../server');
const {OUTPUT_DIRECTORY, captureVariant} = require('./capture');
const {SCENES} = require('./scenes');
const {VARIANTS} = require('./variants');

const WORKER_COUNT = Math.min(os.availableParallelism(), 4);

function matchesFilter({name}, filter) {
  return name.includes(filter);
}

/** The `items` that match a filter, or all of them if none does. */
function selectByName(items, filters) {
  const matches = items.filter(item =>
    filters.some(filter => matchesFilter(item, filter)),
  );
  return matches.length > 0 ? matches : items;
}

function createJobs(filters) {
  const unknownFilter = filters.find(
    filter =>
      ![...SCENES, ...VARIANTS].some(item => matchesFilter(item, filter)),
  );
  if (unknownFilter) {
    throw new Error(`No scene or variant name contains "${unknownFilter}"`);
  }
  return selectByName(VARIANTS, filters)
    .map(variant => ({
      variant,
      scenes: selectByName(SCENES, filters).filter(
        scene => scene.isMain || !variant.hasMainScenesOnly,
      ),
    }))
    .filter(({scenes}) => scenes.length > 0);
}

/** Takes jobs from the shared `queue` until it is empty. */
async function runWorker(url, queue) {
  const browser = await launchBrowser();
  try {
    while (queue.length > 0) {
      const {variant, scenes} = queue.shift();
      const failures = await captureVariant(browser, url, variant, scenes);
      console.log(`${variant.name}: ${scenes.length} scenes`);
      for (const failure of failures) {
        console.error(failure);
        process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
  }
}

async function captureScreenshots(filters) {
  const queue = createJobs(filters);
  if (filters.length === 0) {
    fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  }
  const server = await startServer(0, {shouldRebuild: false});
  try {
    const length = Math.min(WORKER_COUNT, queue.length);
    await Promise.all(Array.from({length}, () => runWorker(server.url, queue)));
  } finally {
    await server.close();
  }
  console.log(`Screenshots: ${OUTPUT_DIRECTORY}`);
}

captureScreenshots(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
