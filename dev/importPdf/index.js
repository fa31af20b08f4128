import { readFileSync } from 'node:fs';
import http from 'node:http';
import { basename, resolve } from 'node:path';
import { importPdfs } from './importPdfs';
import { USAGE, parseOptions } from './parseOptions';

// Loading pdf.js can block for longer than the server keeps an idle connection, so no connection is reused.
http.globalAgent = new http.Agent({ keepAlive: false });

// pdf.js prefetches every page of a damaged file, but handles only the first failure. The import reports that one.
process.on('unhandledRejection', (reason) => {
  if (!['XRefEntryException', 'FormatError'].includes(reason?.name)) throw reason;
});

/** npm runs scripts in the project root, and gives the caller's directory in INIT_CWD. */
function readSourceFile(path) {
  return { name: basename(path), bytes: readFileSync(resolve(process.env.INIT_CWD ?? '.', path)) };
}

async function main() {
  const { paths, ...options } = parseOptions(process.argv.slice(2));
  const imports = await importPdfs(paths.map(readSourceFile), options);
  process.stdout.write(`${JSON.stringify({ imports }, null, 2)}\n`);
}

main().catch((error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});
