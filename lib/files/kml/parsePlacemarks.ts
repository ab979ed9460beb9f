import { parseXml, type XmlElement } from './parseXml';

export interface Geometry {
  type: 'Point' | 'LineString';
  altitudeMode: string;
  /** Longitude, latitude and optionally altitude, as written. */
  vertices: string[][];
}

export interface Placemark {
  name: string;
  geometries: Geometry[];
  extendedData: { name: string; text: string }[];
}

function findDescendants(parent: XmlElement, localNames: string[]): XmlElement[] {
  return parent.children.flatMap((child) =>
    localNames.includes(child.localName) ? [child] : findDescendants(child, localNames),
  );
}

function getChildText(parent: XmlElement, localName: string): string {
  return parent.children.find((child) => child.localName === localName)?.text.trim() ?? '';
}

function readGeometry(element: XmlElement): Geometry {
  // KML forbids spaces inside a tuple, but hand-written files have them.
  const tuples = getChildText(element, 'coordinates').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  return {
    type: element.localName === 'Point' ? 'Point' : 'LineString',
    altitudeMode: getChildText(element, 'altitudeMode'),
    vertices: tuples.split(' ').map((tuple) => tuple.split(',')),
  };
}

function readPlacemark(element: XmlElement): Placemark {
  return {
    name: getChildText(element, 'name'),
    geometries: findDescendants(element, ['Point', 'LineString']).map(readGeometry),
    extendedData: findDescendants(element, ['Data', 'SimpleData']).map((data) => ({
      name: data.attributes.name ?? '',
      text: data.localName === 'Data' ? getChildText(data, 'value') : data.text.trim(),
    })),
  };
}

/** The placemarks in document order. Throws if `text` is not well-formed XML. */
export function parsePlacemarks(text: string): Placemark[] {
  return findDescendants(parseXml(text), ['Placemark']).map(readPlacemark);
}
