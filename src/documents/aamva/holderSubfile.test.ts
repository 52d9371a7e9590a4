import { findHolderSubfile } from './holderSubfile';

const BODY = 'DAQ1234567\n';

test.each([
  ['a standard header', '@\n\u001e\nANSI 636014090002DL00410276ZC03170024DL'],
  ['a version 01 header', '@\n\u001e\nANSI 6360100102DL00390187ZF02260043DL'],
  ['the AAMVA file type', '@\n\u001e\nAAMVA6360030101DL00290192DL'],
  ['FS instead of RS', '@\n\u001c\nANSI 6360050101DL00300201DL'],
  ['a printable prefix', '@ACANSI 636060040002DL00410266ZW03070036DL'],
  ['offset 0000', '@\n\u001e\nANSI 636012030001DL00000367DL'],
  ['no repeated type', '@\n\u001e\nANSI 636061040002DL00410313ZW03540027'],
  ['LF after the type', '@\n\u001e\nANSI 636020080002DL00410287ZC03280008DL\n'],
  ['a binary designator', '@\n\u001e\nANSI 990876030001DL\u001f\0\0\0\u00c5\0\0\0DL'],
  ['a binary designator without NUL', '@\n\u001e\nANSI 990876030001DL\u001f\u00c5DL'],
  ['a binary length that equals LF', '@\n\u001e\nANSI 990876030001DL\u001f\0\0\0\n\u0001\0\0DL'],
  ['a jurisdiction subfile', '@\n\u001e\nANSI 636000100002ZV00410008DL00490278ZVZVA01\nDL'],
])('finds the first element after %s', (_name, prefix) => {
  expect(findHolderSubfile(prefix + BODY).body).toBe(BODY);
});

test.each(['DL', 'ID', 'EN'])('reads subfile type %s', (type) => {
  expect(findHolderSubfile(`@\nANSI 636001100401${type}00310323${type}${BODY}`).type).toBe(type);
});

test.each([
  ['ANSI 6360100101', '636010', 1],
  ['ANSI 636000110001', '636000', 11],
  ['ANSI 636000140001', '636000', 14],
  ['AAMVA36004001', '36004', 0],
])('reads the IIN and version of %s', (header, iin, version) => {
  expect(findHolderSubfile(`@\n${header}DL00310100DL${BODY}`)).toMatchObject({ iin, version });
});

test.each([
  ['no header', `DL${BODY}`],
  ['only vehicle subfiles', '@\nAAMVA6360360202VH00390046IN00850007VHVAD2K7RM41T8PB603172\n'],
  ['a header truncated at the first NUL', '@\n\u001e\nANSI 990876030001DL\u001f'],
])('returns null for text with %s', (_name, text) => {
  expect(findHolderSubfile(text)).toBeNull();
});
