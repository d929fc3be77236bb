import { screen, waitFor } from '@testing-library/react-native';
import { listMarks } from '../../src/sessions/store';
import { listTags } from '../../src/tags/store';
import {
  fillField,
  performAccessibilityAction,
  pressButton,
  pressControl,
} from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkFixture } from '../../test/fixtures/records';
import { renderApp } from '../../test/renderApp';
import { seedSession } from '../../test/seedSession';

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  await seedSession(services, [createMarkFixture({ tagId: 'tag-goal' })]);
  await renderApp(services);
  await pressButton('Tags');
});

const readTags = () => services.database.read(listTags);

async function readMarkTagId(): Promise<string | null | undefined> {
  const [mark] = await services.database.read(reader =>
    listMarks(reader, 'session-1'),
  );
  return mark?.tagId;
}

async function submitNewTag(name: string): Promise<void> {
  await pressButton('New tag');
  await fillField('Name', name);
  await pressButton('Save');
}

async function pressSwitch(name: string): Promise<void> {
  await pressControl('switch', name);
}

it('lists a new tag', async () => {
  await submitNewTag('Corner');

  expect(
    await screen.findByRole('button', { name: 'Edit Corner' }),
  ).toBeOnTheScreen();
});

it('explains that a name differing only in case is taken', async () => {
  await submitNewTag('GOAL');

  expect(
    await screen.findByText('You already have a tag with this name.'),
  ).toBeOnTheScreen();
});

it('stores the typed name when a failed write is retried', async () => {
  services.keyValueStore.failNextCall('setMany');
  await submitNewTag('Corner');

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: 'Edit Corner' }),
  ).toBeOnTheScreen();
});

it('refuses a seventh watch tag with the reason', async () => {
  await submitNewTag('Corner');

  await pressSwitch('Show Corner on watch');

  expect(await screen.findByText(/room for 6 tags/)).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Show Corner on watch' }),
  ).not.toBeChecked();
});

it('takes a tag off the watch', async () => {
  await pressSwitch('Show Goal on watch');

  expect(await screen.findByText(/^5 of 6 on watch/)).toBeOnTheScreen();
});

it('moves a tag through its accessibility action', async () => {
  await performAccessibilityAction(
    await screen.findByRole('button', { name: 'Edit Goal' }),
    'moveUp',
  );

  expect((await readTags())[0]?.name).toBe('Goal');
});

it("stores a tag's own clip window", async () => {
  await pressButton('Edit Goal');
  await pressSwitch('Own clip length');
  await pressButton('Increase Before a mark');
  await pressButton('Save');

  await waitFor(async () =>
    expect((await readTags())[1]).toMatchObject({ preSec: 6, postSec: 3 }),
  );
});

it('untags the marks of a deleted tag by default', async () => {
  await pressButton('Edit Goal');
  await pressButton('Delete tag');
  await pressButton('Delete');

  await waitFor(async () => expect(await readMarkTagId()).toBeNull());
});

it('reassigns the marks of a deleted tag to the chosen tag', async () => {
  await pressButton('Edit Goal');
  await pressButton('Delete tag');
  await pressControl('radio', 'Skill');
  await pressButton('Delete');

  await waitFor(async () => expect(await readMarkTagId()).toBe('tag-skill'));
});
