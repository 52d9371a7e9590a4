// Three or four fillers between the surname and a word that cannot be a misread filler run.
const LENGTHENED_SEPARATOR = /^([A-Z]+(?:<[A-Z]+)*)<{3,4}(?=[KSCEXR]?[ABDF-JL-QT-WYZ][A-Z])/;
const MISREAD_SEPARATOR = /(?:<[KSCEXceks]<|[ceks]<|<[ceks])(?=[A-Z])/;
// The first K of a run of them may be the name's last letter.
const TRAILING_RUN = /(?:<<<|[ceks]{4}|(K)KK).*/;
// Unlike an initial, these endings cannot be part of a name.
const MISREAD_FILLERS = /<(?:KK|K<K|[ceks]+)[K<]*$|<<.*<<[<KSCE]+$/;

/**
 * Removes the filler run that ends a name, and restores the `<<` after the surname. K, S, C, E and
 * X are letters as well as misread fillers, so they are removed only beside a run with errors.
 */
export function trimName(text: string): string {
  const separated = text.replace(LENGTHENED_SEPARATOR, '$1<<');
  const name = separated.replace(TRAILING_RUN, '$1').replace(/<+$/, '');
  const isRunIntact = /^<*$/.test(separated.slice(name.length)) && !MISREAD_FILLERS.test(name);
  const trimmed = isRunIntact ? name : removeMisreadFillers(name);
  return trimmed.includes('<<') ? trimmed : trimmed.replace(MISREAD_SEPARATOR, '<<');
}

function removeMisreadFillers(name: string): string {
  return name
    .replace(/(?:<[KSCEXa-z\d]{0,3})+$/, '') // ADA<K<sc
    .replace(/([A-Z]{2})[ceks]+$/, '$1') // ADAks
    .replace(/([KSCEX])[<KSCEXRa-z]{5,}$/, '$1'); // ERIKSKEEKE
}
