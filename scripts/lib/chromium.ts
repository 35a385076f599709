import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { canUseApt, findProgram, installWithApt } from './programs';
import { runCommand } from './shell';

function findChromium(): string | undefined {
  return [
    process.env.CHROME_PATH ?? '',
    ...['chromium', 'google-chrome', 'google-chrome-stable', 'chromium-browser'].flatMap(
      (name) => findProgram(name) ?? [],
    ),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
    chromium.executablePath(),
  ].find(existsSync);
}

export function installChromiumIfMissing(): void {
  if (findChromium()) return;
  if (canUseApt()) installWithApt('chromium');
  else runCommand('npx playwright install chromium');
}

/** Chromium with a made-up camera and microphone. */
export function launchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream', '--disable-quic'] };
}

export const PHONE_SIZED = { viewport: { width: 390, height: 844 }, locale: 'en-US' };
