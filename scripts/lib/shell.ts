import { execSync, type ExecSyncOptions } from 'node:child_process';

const options = (): ExecSyncOptions => ({
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

/** Runs a command with its output on show, and throws when it fails. */
export function runCommand(command: string): void {
  execSync(command, { ...options(), stdio: 'inherit' });
}

export function outputOf(command: string): string {
  return execSync(command, { ...options(), encoding: 'utf8' });
}
