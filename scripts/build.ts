import { BROWSER_BUILD, buildForBrowser } from './lib/browserBuild';

buildForBrowser();
console.log(`The browser version is in ${BROWSER_BUILD}`);
