import { buildForBrowser } from './lib/browserBuild';
import { installChromiumIfMissing } from './lib/chromium';
import { generateAssets } from './lib/generated';
import { checkManifests } from './lib/manifests';
import { checkPhoneBundles } from './lib/phoneBundles';
import { installUnzipIfMissing } from './lib/programs';
import { runCommand } from './lib/shell';

const STEPS: Record<string, () => void> = {
  lint: () => runCommand('npm run -s lint'),
  format: () => runCommand('npx prettier --check .'),
  types: () => runCommand('npm run -s typecheck'),
  structure: () => runCommand('npm run -s structure'),
  jest: () => runCommand('npx jest'),
  bundles: checkPhoneBundles,
  manifests: checkManifests,
  browser: () => {
    installChromiumIfMissing();
    buildForBrowser();
    runCommand('npx playwright test');
  },
};

const chosen = process.argv.slice(2);
installUnzipIfMissing();
generateAssets();
for (const name of chosen.length > 0 ? chosen : Object.keys(STEPS)) {
  const step = STEPS[name];
  if (!step) throw new Error(`There is no step "${name}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
  console.log(`\n== ${name}`);
  console.time(`${name} passed`);
  step();
  console.timeEnd(`${name} passed`);
}
