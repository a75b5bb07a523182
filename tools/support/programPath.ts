import { execFileSync } from 'node:child_process';

export function programPath(program: string): string {
  return execFileSync('which', [program], { encoding: 'utf8' }).trim();
}
