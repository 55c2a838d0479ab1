import { execSync } from 'node:child_process';
import { checkout } from './serverProcess';

/** The server's threads and child processes run from its build, even when the rest runs from source. */
export default function buildServer() {
  execSync('npm run --silent build -w apps/server', { cwd: checkout, stdio: 'inherit' });
}
