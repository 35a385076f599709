import { BROWSER_BUILD, buildForBrowser } from './lib/browserBuild';
import { serveFolder } from './lib/staticServer';

// A browser keeps notes by address, port included, so this default must never change.
const port = Number(process.env.PORT || 4310);

buildForBrowser();
serveFolder(BROWSER_BUILD, port).then(
  ({ address }) => console.log(`All One Note is running at ${address}`),
  (error: Error) => {
    console.error(`Cannot serve the app: ${error.message}. Set PORT to a free port.`);
    process.exitCode = 1;
  },
);
