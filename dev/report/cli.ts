import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '@/scripts/run-command';

import { createReport } from './create-report';
import { parseHistory } from './parse-history';

runCommand(async () => {
  const [historyPath] = process.argv.slice(2);
  if (!historyPath) throw new Error('usage: npm run --silent report -- HISTORY.json');
  // npm runs scripts in the project root; INIT_CWD is the directory of the caller.
  const content = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', historyPath));
  // TextDecoder removes a byte order mark, which JSON.parse rejects.
  const history = parseHistory(JSON.parse(new TextDecoder().decode(content)));
  console.log(JSON.stringify(await createReport(history), null, 2));
});
