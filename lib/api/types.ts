import type { components } from './schema';

type Schemas = components['schemas'];

export type ErrorBody = Schemas['Error'];
export type ErrorCode = ErrorBody['code'];

export type RemoteConfig = Schemas['Config'];
export type Session = Schemas['Session'];

export type LinkInput = Schemas['LinkInput'];
/** A link, or a tombstone when `deletedAt` is set. */
export type LinkEntry = Schemas['LinkEntry'];
export type LinkChanges = Schemas['LinkChanges'];

export type ElevationResponse = Schemas['Elevation'];
export type ProfileResponse = Schemas['Profile'];
export type ClimateResponse = Schemas['Climate'];
