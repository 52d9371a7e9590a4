import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fromByteArray as encodeBase64 } from 'base64-js';

import type { CscaSet } from '@/chip/cscaSet';
import { type Certificate, decodeCertificate } from '@/chip/passive/certificate';
import type { CalendarDate } from '@/documents/calendarDate';

export interface CertificateList {
  /** The date up to which the list is known to be complete. */
  date: CalendarDate;
  certificates: Certificate[];
}

interface CscaSummary {
  date: CalendarDate;
  countryCount: number;
  certificateCount: number;
}

const CERTIFICATES_FILE = 'certificates.json';
const SUMMARY_FILE = 'summary.json';

// SHA-256 of CN=UAT-CSCA-India, a test root that some production lists contain.
const EXCLUDED_FINGERPRINTS = ['3a2ea1b5090f26c304ebfbd479e2ae571d8e7b892e1749d3a951b0fa92765103'];

export function computeFingerprint(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns null when `directory` has no certificate file. */
function readCscaAssets(directory: string): CertificateList | null {
  if (!existsSync(path.join(directory, CERTIFICATES_FILE))) return null;
  const cscaSet = readJson(path.join(directory, CERTIFICATES_FILE)) as CscaSet;
  const { date } = readJson(path.join(directory, SUMMARY_FILE)) as CscaSummary;
  return { date, certificates: Object.values(cscaSet).flat().map(decodeCertificate) };
}

/** Adds `list` to the assets. Nothing is removed, because documents outlive list entries. */
export function mergeCscaAssets(directory: string, list: CertificateList): CscaSummary {
  const current = readCscaAssets(directory);
  const cscaSet = groupByCountry([...(current?.certificates ?? []), ...list.certificates]);
  const summary = {
    date: current && current.date > list.date ? current.date : list.date,
    countryCount: Object.keys(cscaSet).filter((country) => country !== '').length,
    certificateCount: Object.values(cscaSet).flat().length,
  };
  writeJson(path.join(directory, CERTIFICATES_FILE), cscaSet);
  writeJson(path.join(directory, SUMMARY_FILE), summary);
  return summary;
}

/** The result is sorted and free of duplicates, so that an update gives a minimal diff. */
export function groupByCountry(certificates: Certificate[]): CscaSet {
  const included = certificates.filter(
    ({ encoding }) => !EXCLUDED_FINGERPRINTS.includes(computeFingerprint(encoding)),
  );
  const countries = sortUnique(included.map(({ subjectCountry }) => subjectCountry));
  return Object.fromEntries(
    countries.map((country) => {
      const members = included.filter(({ subjectCountry }) => subjectCountry === country);
      return [country, sortUnique(members.map(({ encoding }) => encodeBase64(encoding)))];
    }),
  );
}

function sortUnique(values: string[]): string[] {
  return [...new Set(values)].sort();
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function writeJson(filePath: string, value: object): void {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
