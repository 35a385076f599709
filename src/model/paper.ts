import type { Size } from './media';

const A4: Size = { width: 595, height: 842 };
const US_LETTER: Size = { width: 612, height: 792 };

/** As Unicode's locale data lists them. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The sheet that a region prints on, in points. */
export const paperOf = (regionCode: string | null): Size =>
  LETTER_REGIONS.includes(regionCode ?? '') ? US_LETTER : A4;
