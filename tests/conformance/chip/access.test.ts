import { hexToBytes } from '@noble/curves/utils.js';

import { performBac } from '@/chip/access/bac';
import { performPace } from '@/chip/access/pace';
import { isPaceInfo, selectPaceProtocol } from '@/chip/access/paceProtocol';
import { SELECT_APPLICATION } from '@/chip/apdu/commandBuilders';
import { createSecureChannel } from '@/chip/apdu/secureChannel';
import { SecureMessaging } from '@/chip/apdu/secureMessaging';
import { getCipherSuite } from '@/chip/crypto/cipherSuites';
import { createFileReader } from '@/chip/files/fileReader';
import { parseSecurityInfos } from '@/chip/files/securityInfos';
import { parseMrz } from '@/documents/mrz/parseMrz';
import { decodeCommand } from '@dev/chip/decodeCommand';
import { encodeSet } from '@dev/chip/der';

import { readDataJson } from '../dataDirectory';
import { createFixedRandom, createReplay, listCommands } from './replay';

const EF_COM = 0x011e;

const appendixD = readDataJson('chip/icao/appendix-d-bac.json');
const expectedFile = { status: 'read', content: hexToBytes(appendixD.expected.ef_com) };

function replayPace(channel, { pace_info, mrz_information, random_inputs }) {
  const protocol = selectPaceProtocol(parseSecurityInfos(encodeSet(hexToBytes(pace_info))));
  const getRandomBytes = createFixedRandom(
    random_inputs.terminal_mapping_private_key,
    random_inputs.terminal_private_key,
  );
  return performPace(channel, { password: mrz_information, getRandomBytes }, protocol);
}

test.each(appendixD.mrz_examples)('derives the password of $format example %#', (example) => {
  expect(parseMrz(example.lines.join(''), '2027-01-08').chipPassword).toBe(example.mrz_information);
});

test('replays BAC and the read of EF.COM in ICAO appendix D', async () => {
  const { channel, commands } = createReplay(appendixD.exchanges);
  const { rnd_ifd, k_ifd } = appendixD.random_inputs;

  const messaging = await performBac(channel, {
    password: appendixD.mrz_information,
    getRandomBytes: createFixedRandom(rnd_ifd, k_ifd),
  });
  const file = await createFileReader(createSecureChannel(channel, messaging))(EF_COM);

  expect(commands).toEqual(listCommands(appendixD.exchanges));
  expect(file).toEqual(expectedFile);
});

test.each(['g1-pace-ecdh-gm', 'g2-pace-dh-gm', 'i-pace-ecdh-cam'])(
  'replays ICAO appendix %s',
  async (name) => {
    const example = readDataJson(`chip/icao/appendix-${name}.json`);
    const { channel, commands } = createReplay(example.exchanges);

    await replayPace(channel, example);

    expect(commands).toEqual(listCommands(example.exchanges));
  },
);

test.each(readDataJson('chip/derived/pace-gm-suites.json').cases)(
  'replays PACE and a read with $name',
  async (example) => {
    const { channel, commands } = createReplay(example.exchanges);

    const secureChannel = createSecureChannel(channel, await replayPace(channel, example));
    await secureChannel(SELECT_APPLICATION);
    const file = await createFileReader(secureChannel)(EF_COM);

    expect(commands).toEqual(listCommands(example.exchanges));
    expect(file).toEqual(expectedFile);
  },
);

describe('BSI AES secure messaging', () => {
  const { ks_enc, ks_mac, cases } = readDataJson('chip/bsi-eac/aes-128-secure-messaging.json');
  const keys = { encryptionKey: hexToBytes(ks_enc), macKey: hexToBytes(ks_mac) };
  const suite = getCipherSuite('0.4.0.127.0.7.2.2.4.1.2');

  test.each(cases)('replays the exchange after counter $ssc_before', async (exchange) => {
    const { channel, commands } = createReplay([exchange]);
    const messaging = new SecureMessaging(suite, keys, BigInt(exchange.ssc_before));

    await createSecureChannel(
      channel,
      messaging,
    )(decodeCommand(hexToBytes(exchange.plain_command)));

    expect(commands).toEqual([exchange.command]);
  });
});

describe.each(readDataJson('chip/card-access/samples.json'))('EF.CardAccess: $name', (sample) => {
  const paceInfos = parseSecurityInfos(hexToBytes(sample.hex)).filter(isPaceInfo);

  test('lists its PACEInfos', () => {
    expect(paceInfos).toMatchObject(
      sample.expected_pace_infos.map(({ oid, parameter_id }) => ({ oid, id: parameter_id })),
    );
  });

  test('selects generic mapping on standard parameters, when offered', () => {
    const expected = sample.expected_pace_infos.find(
      ({ mapping, parameter_id }) => mapping.endsWith('-GM') && parameter_id < 32,
    );

    expect(selectPaceProtocol(paceInfos)?.oid).toBe(expected?.oid);
  });
});
