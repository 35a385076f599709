import { randomUUID } from 'node:crypto';
import { phoneDisk } from '../__tests__/support/phoneDisk';

/** The "PDF" gets a random name, as on a phone, and holds the HTML that it was made from. */
export const printToFileAsync = jest.fn(async ({ html }: { html: string }) => ({
  uri: phoneDisk.put('cache/Print', `${randomUUID()}.pdf`, html),
  numberOfPages: 1,
}));
