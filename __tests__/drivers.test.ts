import { join } from 'node:path';
import { openConnection as openOnPhone } from '../src/db/driver/open';
import { openConnection as openInNode } from '../src/db/driver/open.node';
import { DRIVER_CONTRACT } from './support/driverContract';
import { phoneDisk } from './support/phoneDisk';

describe.each([
  ['the phone driver', () => openOnPhone('contract.db')],
  ['the Node driver', () => openInNode(join(phoneDisk.folder('cache'), 'contract.db'))],
])('%s', (_name, open) => {
  it.each(Object.entries(DRIVER_CONTRACT))('%s', (_behaviour, check) => check(open));
});
