import { parseXml, XmlElement, type XmlNode } from '@rgrove/parse-xml';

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

interface ParentNode {
  children: XmlNode[];
}

/** Without the namespace prefix. */
function getLocalName({ name }: XmlElement): string {
  return name.slice(name.indexOf(':') + 1);
}

function listChildElements({ children }: ParentNode): XmlElement[] {
  return children.filter((child) => child instanceof XmlElement);
}

function findDescendants(parent: ParentNode, localNames: string[]): XmlElement[] {
  return listChildElements(parent).flatMap((child) =>
    localNames.includes(getLocalName(child)) ? [child] : findDescendants(child, localNames),
  );
}

function getChildText(parent: XmlElement, localName: string): string {
  const child = listChildElements(parent).find((element) => getLocalName(element) === localName);
  return child?.text.trim() ?? '';
}

function readGeometry(element: XmlElement): Geometry {
  // KML forbids spaces inside a tuple, but hand-written files have them.
  const tuples = getChildText(element, 'coordinates').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  return {
    type: getLocalName(element) === 'Point' ? 'Point' : 'LineString',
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
      text: getLocalName(data) === 'Data' ? getChildText(data, 'value') : data.text.trim(),
    })),
  };
}

/** The placemarks in document order. Throws if `text` is not well-formed XML. */
export function parsePlacemarks(text: string): Placemark[] {
  // Descriptions often hold HTML entities such as &nbsp;.
  const document = parseXml(text.trimStart(), { ignoreUndefinedEntities: true });
  return findDescendants(document, ['Placemark']).map(readPlacemark);
}
