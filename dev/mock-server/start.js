// The API process of `npm run dev:mock`.
const { startMockServer } = require('.');
const { createSampleData } = require('./sample-data');

const port = Number(process.env.PORT ?? 4000);

// All interfaces, so that a phone on the same network reaches it.
startMockServer({ port, host: '0.0.0.0', data: createSampleData() }).then(() => {
  console.log(`Mock API listening on port ${port}.`);
  console.log('To set its switches (delayMs, isOffline, errorStatus; {} turns them off):');
  console.log(
    `  curl -X PUT localhost:${port}/dev/faults -H 'Content-Type: application/json' -d '{"delayMs":2000}'`,
  );
});
