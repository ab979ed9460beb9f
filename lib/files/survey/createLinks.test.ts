import { getValue } from '@/test/fileFixtures';

import { parseSurveyCsv } from '../parseSurveyCsv';
import { connectSites, createLinkContents } from './createLinks';

function connectNamedSites(...names: string[]) {
  const rows = names.map((name, index) => `${name},47,${index}`);
  const [hub, ...remotes] = getValue(parseSurveyCsv(['Name,Lat,Long', ...rows].join('\n'))).sites;
  return connectSites(hub, remotes);
}

it('links a hub to each remote, named after the sites', () => {
  expect(createLinkContents(connectNamedSites('Hub', 'Mill', ''), [])).toMatchObject([
    { name: 'Hub – Mill', siteA: { lng: 0 }, siteB: { lng: 1 } },
    { name: 'Hub – Site B', siteA: { lng: 0 }, siteB: { lng: 2 } },
  ]);
});

it('numbers names that are taken', () => {
  expect(
    createLinkContents(connectNamedSites('Hub', 'Mill', 'Mill'), ['hub – mill']),
  ).toMatchObject([{ name: 'Hub – Mill (2)' }, { name: 'Hub – Mill (3)' }]);
});

it('keeps a part of both site names within 60 characters', () => {
  const links = connectNamedSites('a'.repeat(60), 'b'.repeat(60), 'Mill');
  expect(createLinkContents(links, [])).toMatchObject([
    { name: `${'a'.repeat(28)} – ${'b'.repeat(29)}` },
    { name: `${'a'.repeat(53)} – Mill` },
  ]);
});
