// Generates the Go handler interface and the app's API types from the contract.
// With --check it writes nothing, and fails if either file is stale.
import {execSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const GENERATORS = {
  'src/api/schema.d.ts': 'npx openapi-typescript server/openapi.yaml',
  'server/internal/contract/contract.gen.go':
    'go -C server tool -modfile=tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml',
};

for (const [outputFile, command] of Object.entries(GENERATORS)) {
  const outputPath = path.join(PROJECT_DIRECTORY, outputFile);
  const content = execSync(command, {cwd: PROJECT_DIRECTORY, encoding: 'utf8'});
  if (!process.argv.includes('--check')) {
    fs.writeFileSync(outputPath, content);
  } else if (content !== fs.readFileSync(outputPath, 'utf8')) {
    console.error(`${outputFile} is stale: run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}
