import { execSync } from 'node:child_process';

export default function buildWebApp() {
  execSync('npm run build --workspace mobile', { stdio: ['ignore', 'ignore', 'inherit'] });
}
