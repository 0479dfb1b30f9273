import { screen } from '@testing-library/react-native';
import { pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { stockedSite } from '../../test-utils/sampleIndents';

let site;
beforeEach(async () => {
  site = stockedSite();
  site.readyIndent();
  await renderApp(site, 'picker');
  await tap('Search', 'tab');
});

async function searchFor(text) {
  await type('Indent, location or item', text);
  await pass(300);
  await pass();
}

test('one character asks the server nothing', async () => {
  await searchFor(' a ');
  expect(screen.getByText('Type at least 2 characters.')).toBeOnTheScreen();
  expect(site.calls).not.toContain('search');
});

test('a chip narrows the search to its field until it is tapped again', async () => {
  await searchFor('IND');
  await tap('Location');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await tap('Location only');
  await tap(/^IND-1/);
  expect(screen.getByText('Start picking')).toBeOnTheScreen();
});

test('more than 50 matches ask for a narrower search', async () => {
  site.readyIndent({ number: 'IND-2', lines: Array(50).fill(site.lines[0]) });
  await searchFor('bolt');
  expect(screen.getByText('Refine your search')).toBeOnTheScreen();
  await searchFor('filters');
  expect(screen.queryByText('Refine your search')).toBeNull();
});

test('a slow reply never replaces a newer one', async () => {
  site.delay = 5000;
  await searchFor('bolt');
  site.delay = 0;
  await searchFor('cafe');
  await pass(6000);
  expect(screen.getByText('B-1 · IND-1')).toBeOnTheScreen();
  expect(screen.queryByText('A-03-2 · IND-1')).toBeNull();
});

test('offline it says that it needs a connection, and searches once there is one', async () => {
  site.down = true;
  await searchFor('bolt');
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  site.down = false;
  await pass(5000);
  expect(screen.getByText('A-03-2 · IND-1')).toBeOnTheScreen();
});
