/** Reads JSON Lines on standard input and prints how the app reads each. See docs/development.md. */
import { createInterface } from 'node:readline';

import { inspectLine } from './inspectLine';

async function inspectStandardInput(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const trimmedLine = line.trim();
    if (trimmedLine === '') continue;
    const output = await inspectLine(trimmedLine, new Date());
    if ('error' in output) process.exitCode = 1;
    console.log(JSON.stringify(output));
  }
}

void inspectStandardInput();
