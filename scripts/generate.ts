import { generateAssets } from './lib/generated';

generateAssets();
