/** Fails a production build whose CSCA set would report recent passports as unknown. */
import summary from '@assets/csca/summary.json';

import { getLocalDate } from '@/documents/calendarDate';

import { isCscaSetOutdated, MAX_AGE_MONTHS } from './cscaAge';

const isProductionBuild = process.env.EAS_BUILD_PROFILE === 'production';

if (isProductionBuild && isCscaSetOutdated(summary.date, getLocalDate(new Date()))) {
  console.error(
    `The CSCA set of ${summary.date} is over ${MAX_AGE_MONTHS} months old. ` +
      'Run `npm run update-csca -- FILE.ml`, as docs/chip-check.md describes.',
  );
  process.exitCode = 1;
}
