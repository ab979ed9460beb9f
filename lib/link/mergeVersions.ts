import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import takeRight from 'lodash/takeRight';
import union from 'lodash/union';

import { getLinkContent, hasSameContent, type LinkContent } from './content';
import { MAX_MEASUREMENT_COUNT } from './limits';
import type { Measurement, Site } from './schema';
import { countMeasurements, getMatchingSiteId, hasSameSites, type SiteId } from './sites';

type Side = 'local' | 'remote';

interface Versions<T> {
  local: T;
  remote: T;
  /**
   * The candidates for the common ancestor, oldest first. There are several when it is unknown
   * whether an upload was applied, and none when the versions have no known history.
   */
  ancestors: T[];
  /** The side that wins a conflict. */
  laterSide: Side;
}

interface Merge<T> {
  value: T;
  hasConflict: boolean;
}

function mapVersions<T, U>(versions: Versions<T>, select: (version: T) => U): Versions<U> {
  return {
    local: select(versions.local),
    remote: select(versions.remote),
    ancestors: versions.ancestors.map(select),
    laterSide: versions.laterSide,
  };
}

/** A three-way merge of an indivisible value. */
function mergeValue<T>(versions: Versions<T>, isSame: (first: T, second: T) => boolean): Merge<T> {
  const { local, remote, ancestors, laterSide } = versions;
  if (isSame(local, remote)) return { value: local, hasConflict: false };
  if (ancestors.length > 0) {
    if (isSame(remote, ancestors[ancestors.length - 1]))
      return { value: local, hasConflict: false };
    if (ancestors.every((ancestor) => isSame(local, ancestor))) {
      return { value: remote, hasConflict: false };
    }
  }
  return { value: versions[laterSide], hasConflict: true };
}

/** As `mergeValue`, except that a value wins against its absence without a conflict. */
function mergeOptionalValue<T>(versions: Versions<T | undefined>): Merge<T | undefined> {
  const { local, remote } = versions;
  const merge = mergeValue(versions, isEqual);
  const isOneSided = local === undefined || remote === undefined;
  return merge.hasConflict && isOneSided ? { value: local ?? remote, hasConflict: false } : merge;
}

function sortNewestFirst(measurements: Measurement[]): Measurement[] {
  return orderBy(measurements, [(each) => Date.parse(each.measuredAt), 'id'], 'desc');
}

/** Exceeding `MAX_MEASUREMENT_COUNT` is a conflict, which omits only the earlier side's own. */
function mergeMeasurements(lists: Versions<Measurement[]>): Merge<Measurement[]> {
  const ids = union(...[lists.local, lists.remote].map((list) => list.map(({ id }) => id)));
  const measurements = ids.flatMap((id) => {
    const versions = mapVersions(lists, (list) => list.find((each) => each.id === id));
    return mergeOptionalValue(versions).value ?? [];
  });
  const earlierSideOnly = differenceBy(measurements, lists[lists.laterSide], 'id');
  const overflowCount = Math.max(0, measurements.length - MAX_MEASUREMENT_COUNT);
  const overflow = takeRight(sortNewestFirst(earlierSideOnly), overflowCount);
  return {
    value: sortNewestFirst(differenceBy(measurements, overflow, 'id')),
    hasConflict: overflowCount > 0,
  };
}

/** Field data is what a crew adds at one end: the landmark and the measurements. */
function omitFieldData(site: Site): Site {
  return omit(site, 'landmark', 'measurements');
}

function getContentWithoutFieldData(content: LinkContent): LinkContent {
  return {
    ...getLinkContent(content),
    siteA: omitFieldData(content.siteA),
    siteB: omitFieldData(content.siteB),
  };
}

/** Adds the field data of both versions to the site `siteId` of `plan`. */
function mergeSite(
  plan: LinkContent,
  siteId: SiteId,
  versions: Versions<LinkContent>,
): Merge<Site> {
  const sites = mapVersions(versions, (version) => {
    const matchingSiteId = getMatchingSiteId(plan, siteId, version);
    return version[`site${matchingSiteId}`];
  });
  const landmark = mergeOptionalValue(mapVersions(sites, (site) => site.landmark));
  const measurements = mergeMeasurements(mapVersions(sites, (site) => site.measurements ?? []));
  return {
    value: {
      ...plan[`site${siteId}`],
      ...(landmark.value && { landmark: landmark.value }),
      ...(measurements.value.length > 0 && { measurements: measurements.value }),
    },
    hasConflict: landmark.hasConflict || measurements.hasConflict,
  };
}

/**
 * Merges two versions of a link. The name and plan merge as one value, and field data per end.
 * With `hasConflict`, the result lacks a change of the earlier side, which the caller must keep.
 */
export function mergeVersions(versions: Versions<LinkContent>): Merge<LinkContent> {
  const { local, remote } = versions;
  const hasMeasurements = countMeasurements(local) + countMeasurements(remote) > 0;
  // A measurement must stay with the version that has the path on which it was taken.
  if (hasMeasurements && !hasSameSites(local, remote)) return mergeValue(versions, hasSameContent);

  const plan = mergeValue(mapVersions(versions, getContentWithoutFieldData), hasSameContent);
  const siteA = mergeSite(plan.value, 'A', versions);
  const siteB = mergeSite(plan.value, 'B', versions);
  return {
    value: { ...plan.value, siteA: siteA.value, siteB: siteB.value },
    hasConflict: plan.hasConflict || siteA.hasConflict || siteB.hasConflict,
  };
}
