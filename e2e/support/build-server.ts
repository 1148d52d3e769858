import { execFileSync } from 'node:child_process';

export default function buildServer() {
  const args = ['-C', 'server', 'build', '-tags', 'nodynamic', '-o', 'bin/sipdex', './cmd/sipdex'];
  execFileSync('go', args, { stdio: 'inherit' });
}
