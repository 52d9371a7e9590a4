import type { Messages } from '@/lang/catalog';

import type { ScreenState } from './screenState';

const ADULT = { scan: 'Licence, adult' };
const PASSPORT = { scan: 'Passport' };

export function listDoorStates(text: Messages): Record<string, ScreenState> {
  const { chip, common, lists, onboarding, result, scan } = text;
  const checkChip = (label: string) => [
    { scan: label },
    chip.button,
    { waitFor: chip.backToResult },
  ];
  const openPhoto = [ADULT, result.addToList.ban, lists.confirm.ban];

  return {
    'onboarding-welcome': ['fresh-install'],
    'onboarding-rules': ['fresh-install', onboarding.start],
    'onboarding-camera': ['fresh-install', onboarding.start, onboarding.continue],
    'onboarding-recovery': ['corrupt-settings'],
    'startup-key-missing': ['key-missing'],
    'startup-newer-database': ['newer-database'],
    'startup-unexpected': ['startup-failure'],
    'render-error': ['render-error'],
    scan: ['ready'],
    'scan-undo': ['ready', scan.torch, PASSPORT, result.admit],
    'scan-same-id': ['pro', ADULT, result.admit, 'Scan specimen', { waitFor: scan.sameId }],
    'scan-paused': ['ready', { waitFor: scan.hint.title }, { skipSeconds: 121 }],
    'scan-limit': ['limit-reached', ADULT, common.close],
    'scan-camera-denied': ['camera-denied'],
    'scan-camera-error': ['camera-error', { waitFor: scan.cameraError.title }],
    'result-green': ['ready', ADULT],
    'result-under-age': ['ready', { scan: 'Licence, under age' }],
    'result-expired': ['ready', { scan: 'Licence, expired' }],
    'result-banned': ['ready', { scan: 'Licence, banned' }],
    'result-vip': ['ready', { scan: 'Licence, VIP' }],
    'result-birthday': ['ready', { scan: 'Licence, 21 today' }],
    'result-check-digit': ['no-nfc', { scan: 'Passport, wrong check digit' }],
    'result-possible-ban': ['ready', { scan: 'Banned guest’s passport' }],
    'result-passback': ['ready', PASSPORT, result.admit, ADULT, common.close, PASSPORT],
    'result-possible-passback': ['ready', ADULT, result.admit, { scan: 'First guest’s passport' }],
    'result-denied-earlier': [
      'ready',
      ADULT,
      result.deny,
      result.denyReasons.intoxicated,
      PASSPORT,
      common.close,
      ADULT,
    ],
    'result-long-name': ['ready', { scan: 'Long name, age 101' }],
    'result-long-note': ['long-text', { scan: 'Long name, age 101' }],
    'result-not-saved': ['disk-full', ADULT],
    'result-deny': ['ready', { scan: 'Licence, under age' }, result.deny],
    'result-chip-valid': ['ready', ...checkChip('Passport'), chip.backToResult],
    'result-chip-invalid': ['ready', ...checkChip('Chip, altered data'), chip.backToResult],
    'add-ban': ['ready', ADULT, result.addToList.ban],
    'add-vip': ['ready', ADULT, result.addToList.vip],
    'add-photo': ['ready', ...openPhoto],
    'add-photo-refused': ['photo-of-card', ...openPhoto, lists.takePhoto],
    'manual-empty': ['ready', { scan: 'Damaged barcode' }],
    'manual-typing': ['ready', scan.wontScan, ...'6619'],
    'manual-error': ['ready', scan.wontScan, ...'662030'],
    'manual-amber': ['ready', scan.wontScan, ...'661999'],
    'manual-red': ['ready', scan.wontScan, ...'662008'],
    'chip-waiting': ['chip-absent', PASSPORT, chip.button],
    'chip-reading': ['chip-slow', PASSPORT, chip.button, { waitFor: /[2-5]\d\s?%/ }],
    'chip-valid': ['ready', ...checkChip('Passport')],
    'chip-cloned': ['ready', ...checkChip('Chip, cloned')],
    'chip-unknown-issuer': ['ready', ...checkChip('Chip, unknown issuer')],
    'chip-moved': ['ready', ...checkChip('Chip, moved too soon')],
    'chip-access-denied': ['ready', ...checkChip('Chip, access denied')],
    'chip-rescan': ['ready', ...checkChip('Chip, access denied'), chip.rescan],
    'chip-not-found': ['ready', ...checkChip('Passport, no chip')],
    'chip-nfc-off': ['nfc-off', ...checkChip('Passport')],
  };
}
