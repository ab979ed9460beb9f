// Hermes copies a sliced string, so a parser that slices off the remaining text at each node takes
// quadratic time. sax reads by index.
import { parser as createParser, type Tag } from 'sax';

const UNDEFINED_ENTITY_MESSAGE = 'Invalid character entity';

export interface XmlElement {
  /** Without the namespace prefix. */
  localName: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** Includes the text of `children`. */
  text: string;
}

function createElement({ name, attributes }: Pick<Tag, 'name' | 'attributes'>): XmlElement {
  return { localName: name.slice(name.indexOf(':') + 1), attributes, children: [], text: '' };
}

/** Returns the parent of the root element. Throws if `xml` is not well-formed. */
export function parseXml(xml: string): XmlElement {
  const isStrict = true;
  const parser = createParser(isStrict, { position: false });
  const document = createElement({ name: '', attributes: {} });
  const ancestors: XmlElement[] = [];
  let element = document;

  function appendText(text: string): void {
    element.text += text;
  }

  parser.ontext = appendText;
  parser.oncdata = appendText;
  parser.onopentag = (tag) => {
    ancestors.push(element);
    element = createElement(tag as Tag);
  };
  parser.onclosetag = () => {
    const child = element;
    element = ancestors.pop() ?? document;
    element.children.push(child);
    appendText(child.text);
  };
  parser.onerror = (error) => {
    // Descriptions often hold HTML entities. One that sax does not define stays as written.
    if (!error.message.startsWith(UNDEFINED_ENTITY_MESSAGE)) throw error;
    parser.resume();
  };
  parser.write(xml).close();
  return document;
}
