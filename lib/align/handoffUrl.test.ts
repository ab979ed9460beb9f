import { crc32, deflateRawSync } from 'node:zlib';

import { base32 } from 'rfc4648';

import { createLargestHandoff, createLevelLink, createTestHandoff } from '@/test/fixtures/align';

import {
  decodeHandoffCode,
  encodeHandoffUrl,
  extractHandoffCode,
  MAX_CODE_LENGTH,
  MAX_JSON_SIZE_BYTES,
} from './handoffUrl';

const HANDOFF = createTestHandoff();
const HANDOFF_URL = encodeHandoffUrl(HANDOFF);
const CODE = extractHandoffCode(HANDOFF_URL);

function decodeText(text: string) {
  return decodeHandoffCode(extractHandoffCode(text));
}

/** Writes the documented format with Node's zlib. */
function createCode(json: string) {
  const payload = base32.stringify(deflateRawSync(json), { pad: false });
  return `1-${payload}-${crc32(payload).toString(16).padStart(8, '0')}`;
}

test('the code has only letters, digits and inner hyphens', () => {
  expect(HANDOFF_URL).toMatch(/^clearhop:\/\/plan\?code=1-[A-Z2-7]+-[A-F\d]{8}$/);
});

test('the largest valid plan survives a round trip', () => {
  const handoff = createLargestHandoff();

  expect(decodeText(encodeHandoffUrl(handoff))).toEqual({ ok: true, value: handoff });
});

test('a code written with another DEFLATE and CRC-32 implementation decodes', () => {
  expect(decodeHandoffCode(createCode(JSON.stringify(HANDOFF)))).toEqual({
    ok: true,
    value: HANDOFF,
  });
});

test('a recorded version 1 code still decodes, so the dictionary is unchanged', () => {
  const code =
    '1-UN3EEMOQAMCTDTUUMFVKQZ3ERITXSQC54WIZTE7TVBQXECGI55AHPQATBWJDI6SSGE2AARIWSVJQWMD5QLJAQUAHHCORUIFHD2UFWYDOUS7WH5AMJFF3XNNVAA-1F57F13B';

  expect(decodeHandoffCode(code)).toEqual({ ok: true, value: HANDOFF });
});

test.each([
  ['inside a message', `Tilt: 0.10° DOWN\n${HANDOFF_URL}\nDAVE 2`],
  ['before punctuation', `(${HANDOFF_URL}).`],
  ['wrapped and quoted by a mail app', HANDOFF_URL.replace(/.{40}/g, '$&\r\n> ')],
  ['in lower case', HANDOFF_URL.toLowerCase()],
])('a URL %s decodes', (_description, text) => {
  expect(decodeText(text)).toEqual({ ok: true, value: HANDOFF });
});

test('no truncated code decodes', () => {
  const codes = [...CODE].map((_, index) => CODE.slice(0, index));

  expect(codes.filter((code) => decodeHandoffCode(code).ok)).toEqual([]);
});

test('no code with one changed character decodes', () => {
  const codes = [...CODE].map(
    (character, index) =>
      CODE.slice(0, index) + (character === 'A' ? 'B' : 'A') + CODE.slice(index + 1),
  );

  expect(codes.filter((code) => decodeHandoffCode(code).ok)).toEqual([]);
});

test.each([
  ['no code', 'missing', ''],
  ['text that is not JSON', 'malformed', createCode('{"siteId":')],
  ['JSON of another shape', 'malformed', createCode('[]')],
  [
    'a frequency out of range',
    'malformed',
    createCode(JSON.stringify({ ...HANDOFF, content: createLevelLink({ freqGHz: 500 }) })),
  ],
  ['a later version', 'unsupportedVersion', CODE.replace(/^1/, '2')],
  ['a code over the length limit', 'tooLarge', CODE.padEnd(MAX_CODE_LENGTH + 1, 'A')],
  [
    'a short code that inflates past the size limit',
    'tooLarge',
    createCode(JSON.stringify(HANDOFF).padEnd(MAX_JSON_SIZE_BYTES * 20)),
  ],
])('%s is refused as %s', (_description, error, code) => {
  expect(decodeHandoffCode(code)).toEqual({ ok: false, error });
});
