const LENGTHENED_SEPARATOR = /^([A-Z]+(?:<[A-Z]+)*)<{3,4}(?=[KSCEXR]?[ABDF-JL-QT-WYZ][A-Z])/;
const MISREAD_SEPARATOR = /(?:<[KSCEXceks]<|[ceks]<|<[ceks])(?=[A-Z])/;
// The first K of a run of them may be the name's last letter.
const TRAILING_RUN = /(?:<<<|[ceks]{4}|(K)KK).*/;
const MISREAD_RUN_START = /(?:<[KSCEXa-z\d]{0,3})+$/;
const UNSEPARATED_RUN = /([KSCEX])[<KSCEXRa-z]{5,}$/;
// Unlike an initial, these cannot be part of a name.
const MISREAD_FILLERS = /<(?:KK|K<K|[ceks]+)[K<]*$|<<.*<<K$/;

/**
 * Removes the filler run that ends a name. K, S, C, E and X are letters as well as misread
 * fillers, so they are removed only beside a run that has other errors.
 */
export function trimName(text: string): string {
  const separated = text.replace(LENGTHENED_SEPARATOR, '$1<<');
  const name = separated.replace(TRAILING_RUN, '$1').replace(/<+$/, '');
  const isRunIntact = /^<*$/.test(separated.slice(name.length)) && !MISREAD_FILLERS.test(name);
  const trimmed = isRunIntact
    ? name
    : name.replace(MISREAD_RUN_START, '').replace(UNSEPARATED_RUN, '$1');
  return trimmed.includes('<<') ? trimmed : trimmed.replace(MISREAD_SEPARATOR, '<<');
}
