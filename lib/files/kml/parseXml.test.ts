import { parseXml } from './parseXml';

test('an element has its local name, attributes and children', () => {
  const { children } = parseXml(' <?xml version="1.0"?><k:a id="x &amp; y"><b/><c/></k:a>');

  expect(children).toMatchObject([
    {
      localName: 'a',
      attributes: { id: 'x & y' },
      children: [{ localName: 'b' }, { localName: 'c' }],
    },
  ]);
});

test.each([
  ['Mill <b>north</b> 2', 'Mill north 2'],
  ['Mill<!-- old --> <![CDATA[<2>]]>', 'Mill <2>'],
  ['&#x1F4E1;', '📡'],
  ['Cr&ecirc;te', 'Crête'],
  ['A &undefined; B', 'A &undefined; B'],
])('the content %s has the text "%s"', (content, text) => {
  expect(parseXml(`<a>${content}</a>`).text).toBe(text);
});

test.each(['<a><b></a>', '<a><b/>', '<a id=1/>', '<a>A & B</a>'])('%s is refused', (xml) => {
  expect(() => parseXml(xml)).toThrow();
});
