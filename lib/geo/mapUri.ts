import attempt from 'lodash/attempt';

import type { ParseResult } from '@/lib/input/parseResult';

const URI_PATTERN = /\b(?:https?:\/\/|geo:(?=\S)|(?:www\.|maps\.)?google\.|maps\.app\.).*/i;
const SHORT_LINK_PATTERN = /^(?:https?:\/\/)?(?:(?:maps\.app\.)?goo\.gl|g\.co|maps\.apple)\//i;
/** Other hosts are refused, because some of them put the longitude first. */
const SUPPORTED_URI_PATTERN =
  /^(?:geo:|(?:https?:\/\/)?(?:(?:www\.|maps\.)?google\.|maps\.apple\.com))/i;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[+ ]*${NUMBER}(?=$|[,;?&#/(+ ])`;

/** In order of precedence: a pin, then the center of the view. */
const POSITION_PATTERNS = [
  String.raw`^.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?[+ ]?${PAIR}`,
  String.raw`/maps/(?:place|search)/${PAIR}`,
  // "geo:0,0?q=…" is Android's notation for a search without a position.
  String.raw`^geo:(?![0.]+,[0.]+\?(?:.*&)?q=)${PAIR}`,
  String.raw`[?&](?:ll|center)=${PAIR}`,
  // After a place name or a route, "@" is the center of the view and not the place.
  String.raw`/(?:maps|web)/@${PAIR}`,
].map((source) => new RegExp(source, 'i'));

/** The web address or `geo:` URI in `text`, with everything that follows it. */
export function findUri(text: string): string | null {
  return URI_PATTERN.exec(text)?.[0] ?? null;
}

/** The latitude and longitude text of a `geo:` URI (RFC 5870) or a Google or Apple Maps URL. */
export function extractUriCoordinates(uri: string): ParseResult<[string, string]> {
  if (SHORT_LINK_PATTERN.test(uri)) {
    return { ok: false, error: 'A short link holds no coordinates' };
  }
  if (!SUPPORTED_URI_PATTERN.test(uri)) return { ok: false, error: 'Not a Google Maps link' };

  const decodedUri = attempt(decodeURIComponent, uri);
  for (const pattern of POSITION_PATTERNS) {
    const match = pattern.exec(typeof decodedUri === 'string' ? decodedUri : uri);
    if (match) return { ok: true, value: [match[1], match[2]] };
  }
  return { ok: false, error: 'This link holds no exact position' };
}
