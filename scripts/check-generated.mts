// Fails if `npm run generate` changes a generated file.
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const filePaths = globSync(['src/**/*.gen.ts', 'server/**/*.gen.go']);
const readFiles = () => filePaths.map((filePath) => readFileSync(filePath, 'utf8'));

const previousContents = readFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const currentContents = readFiles();

const stalePaths = filePaths.filter(
  (_, index) => previousContents[index] !== currentContents[index],
);
if (stalePaths.length > 0) {
  console.error(`Regenerated stale files; commit them:\n${stalePaths.join('\n')}`);
  process.exitCode = 1;
}
