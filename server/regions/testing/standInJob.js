/** Stands in for server/prepare.ts. A job's `does` says how it behaves. */
const { writeFileSync } = require('node:fs');
const path = require('node:path');

process.once('message', ({ job, folder }) => {
  writeFileSync(path.join(folder, 'pid'), String(process.pid));
  if (job.does === 'fail') process.send({ error: 'The disk is full.' }, () => process.exit(1));
  else if (job.does === 'crash') process.kill(process.pid, 'SIGKILL');
  else if (job.does === 'hang') setInterval(() => undefined, 1000);
  else process.exit(0);
});
