/** A problem in the set-up, with a message that says what to change. */
class StartupError extends Error {
  name = 'StartupError';
}

/** Runs an entry point. On failure it exits with status 1, without a stack for a StartupError. */
async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

module.exports = { StartupError, runMain };
