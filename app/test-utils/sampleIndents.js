import { sampleSite } from './samples';

/** The sample site with two items and two locations, and ways to make an indent of 5 bolts and 12 filters. */
export function stockedSite() {
  const site = sampleSite();
  const bolt = site.admin.createItem({ code: 'BOLT', description: 'Hex bolt' });
  const filter = site.admin.createItem({ code: '00123', description: 'Café filters' });
  for (const code of ['A-03-2', 'B-1']) site.admin.createLocation({ code, zone: 'Main' });
  const lines = [
    { itemId: bolt.id, locationCode: 'A-03-2', requestedQty: 5 },
    { itemId: filter.id, locationCode: 'B-1', requestedQty: 12 },
  ];

  return Object.assign(site, {
    bolt,
    lines,
    draftIndent: (fields) =>
      site.supervisor.createIndent({
        number: 'IND-1',
        destination: 'Dock 1',
        priority: 'normal',
        lines,
        ...fields,
      }),
    readyIndent: (fields) => site.supervisor.releaseIndent(site.draftIndent(fields).id),
    startedIndent: (fields) => site.picker.startIndent(site.readyIndent(fields).id),
    quantitiesOf: ({ id }) => site.tables().indents[id].lines.map((line) => line.pickedQty),
  });
}
