import CRC32 from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import escapeRegExp from 'lodash/escapeRegExp';
import { base32 } from 'rfc4648';

import { type Handoff, handoffSchema } from './handoff';

const URL_PREFIX = 'clearhop://plan?code=';
const FORMAT_VERSION = 1;

// The largest valid plan takes about 14,100 characters and 17,600 bytes.
export const MAX_CODE_LENGTH = 16_000;
export const MAX_JSON_SIZE_BYTES = 48_000;

/** The preset DEFLATE dictionary. It is part of the format: a change needs a new version. */
const DICTIONARY = strToU8(
  '"manualClimate":{"manualElevationPosition":{"datasheetGain":{"gainDbi":"accuracyM":' +
    '"clearanceMarginM":"clutterHeightM":"obstacles":[{"id":"","kind":"trees","heightM":' +
    '"building""polarization":"vertical""horizontal","targetAvailabilityPct":99.99"landmark":' +
    '"pathBlocked""terrainNotChecked"{"linkId":null,"siteId":"B","calculationSettings":' +
    '{"curvatureOn":true,"kFactor":1.3333333333333333},"expectedLevel":{"rxDbm":-,"caveats":[]},' +
    '"content":{"siteA":{"lat":,"lng":,"name":"","groundElevM":,"elevSource":"auto",' +
    '"antennaHeightM":30,"antennaDiameterM":0.6,"efficiencyPct":55},"siteB":{"lat":},"freqGHz":18,' +
    '"txPowerDbm":20,"extraLossDb":0,"radio":{"name":"","modes":[{"modulation":"QPSK",' +
    '},{"modulation":" QAM","capacityMbps":,"rxThresholdDbm":-,"maxTxPowerDbm":}]},' +
    '"climate":{"rainRateMmH":,"refractivityGradient":-,"terrainRoughnessM":},"name":"',
);

const URL_PATTERN = new RegExp(`${escapeRegExp(URL_PREFIX)}([A-Z\\d-]+)`, 'i');
const VERSION_PATTERN = /^(\d+)-/;
/** Not anchored at the end, because pasted text may continue after the checksum. */
const CODE_PATTERN = new RegExp(`^${FORMAT_VERSION}-([A-Z2-7]+)-([A-F\\d]{8})`);

export type HandoffError = 'missing' | 'malformed' | 'unsupportedVersion' | 'tooLarge';
type DecodeResult = { ok: true; value: Handoff } | { ok: false; error: HandoffError };

function computeChecksum(payload: string): string {
  return (CRC32.bstr(payload) >>> 0).toString(16).toUpperCase().padStart(8, '0');
}

/** Uses Base32, because messaging apps take the underscores of Base64url for emphasis. */
export function encodeHandoffUrl(handoff: Handoff): string {
  const jsonBytes = strToU8(JSON.stringify(handoff));
  const compressedBytes = deflateSync(jsonBytes, { level: 9, dictionary: DICTIONARY });
  const payload = base32.stringify(compressedBytes, { pad: false });
  return `${URL_PREFIX}${FORMAT_VERSION}-${payload}-${computeChecksum(payload)}`;
}

/** The `code` of the first URL in `text`, which a mail app may have wrapped or quoted, or ''. */
export function extractHandoffCode(text: string): string {
  const code = URL_PATTERN.exec(text.replace(/[\s>]/g, ''))?.[1] ?? '';
  return code.slice(0, MAX_CODE_LENGTH + 1);
}

function decodePayload(payload: string): DecodeResult {
  try {
    const compressedBytes = base32.parse(payload, { loose: true });
    // fflate truncates the output to the size of `out`.
    const out = new Uint8Array(MAX_JSON_SIZE_BYTES + 1);
    const jsonBytes = inflateSync(compressedBytes, { out, dictionary: DICTIONARY });
    if (jsonBytes.length > MAX_JSON_SIZE_BYTES) return { ok: false, error: 'tooLarge' };
    return { ok: true, value: handoffSchema.parse(JSON.parse(strFromU8(jsonBytes))) };
  } catch {
    return { ok: false, error: 'malformed' };
  }
}

export function decodeHandoffCode(code: string): DecodeResult {
  if (code === '') return { ok: false, error: 'missing' };
  if (code.length > MAX_CODE_LENGTH) return { ok: false, error: 'tooLarge' };
  if (Number(VERSION_PATTERN.exec(code)?.[1]) > FORMAT_VERSION) {
    return { ok: false, error: 'unsupportedVersion' };
  }
  const [, payload = '', checksum] = CODE_PATTERN.exec(code.toUpperCase()) ?? [];
  if (checksum !== computeChecksum(payload)) return { ok: false, error: 'malformed' };
  return decodePayload(payload);
}
