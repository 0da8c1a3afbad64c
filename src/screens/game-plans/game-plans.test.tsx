import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { STARTER_GRAPH } from '@/content/game-plans';
import { getRecord, saveRecord } from '@/db/records';
import { findNode } from '@/domain/game-plan/graph';
import type { GamePlan } from '@/domain/records/game-plan';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import {
  addProfile,
  createTestDatabase,
  grantPro,
  TEST_NOW,
  type TestDatabase,
} from '@test/test-database';

/** Inside the scissor sweep's node, for a chart that has not been panned or zoomed. */
const SCISSOR_SWEEP_POINT = { x: 50, y: 250 };

let testDatabase: TestDatabase;
let profileId: string;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  profileId = await addProfile(testDatabase.database);
});

async function addPlan(): Promise<void> {
  const plan = { id: 'plan', profileId, name: 'A game', ...STARTER_GRAPH };
  await grantPro(testDatabase.database);
  await testDatabase.database.write((transaction) => saveRecord(transaction, 'gamePlans', plan));
}

async function readPlan(): Promise<GamePlan> {
  return (await testDatabase.database.read((reader) => getRecord(reader, 'gamePlans', 'plan')))!;
}

async function dragScissorSweep(): Promise<void> {
  await screen.findByLabelText(/^Flowchart/);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('flowchart-pan'), [
      { state: State.BEGAN, ...SCISSOR_SWEEP_POINT },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: -40, translationY: 25 },
      { state: State.END, translationX: -40, translationY: 25 },
    ]),
  );
  await advanceTime(0);
}

async function openStep(label: string): Promise<void> {
  await press('Outline');
  await press(`Step: ${label}`);
}

it('shows a free user the paywall', async () => {
  await renderApp(testDatabase, { url: '/game-plans' });
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

describe('a Pro user without plans', () => {
  beforeEach(async () => {
    await grantPro(testDatabase.database);
    await renderApp(testDatabase, { url: '/game-plans' });
  });

  it('copies the starter plan', async () => {
    await press(/^Copy the starter plan/);
    expect(await screen.findByLabelText(/^Flowchart with 9 steps and 9 arrows/)).toBeVisible();
  });

  it('starts a plan with a step in their own words', async () => {
    await press('New plan');
    await typeText('Name', 'Passing');
    await press('Save');
    await press('Add step');
    await typeText('Search or write your own', 'Win the grips');
    await press(/^Win the grips/);
    expect(await screen.findByLabelText(/^Flowchart with 1 step and 0 arrows/)).toBeVisible();
  });
});

describe('a Pro user with a plan', () => {
  beforeEach(async () => {
    await addPlan();
    await renderApp(testDatabase, { url: '/game-plans/plan' });
  });

  it('saves a dragged node', async () => {
    await dragScissorSweep();
    expect(findNode(await readPlan(), 'scissor-sweep')).toMatchObject({ x: -40, y: 225 });
  });

  it('adds a suggested technique after the tapped node', async () => {
    await screen.findByLabelText(/^Flowchart/);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('flowchart-tap'), [
        { state: State.ACTIVE, ...SCISSOR_SWEEP_POINT },
      ]),
    );
    await press('Add next step');
    await press('Back take from mount: Back take');
    const { nodes, edges } = await readPlan();
    expect(nodes.at(-1)?.techniqueKey).toBe('back-take-from-mount');
    expect(edges.at(-1)).toMatchObject({ from: 'scissor-sweep', to: nodes.at(-1)?.id });
  });

  it('draws an arrow back to an earlier step', async () => {
    await openStep('Scissor sweep');
    await press('Add next step');
    await press('Closed guard, bottom: Already in this plan');
    expect(await screen.findByLabelText('Arrow to Closed guard, bottom')).toBeVisible();
  });

  it('labels an arrow', async () => {
    await press('Outline');
    await press('Arrow to Triangle: One arm in');
    await typeText('When', 'They reach back');
    await press('Save');
    expect(await screen.findByLabelText('Arrow to Triangle: They reach back')).toBeVisible();
  });

  it('undoes a deleted step and an automatic layout, in reverse order', async () => {
    await press('Arrange steps');
    await openStep('Scissor sweep');
    await press('Delete step');
    await press('Undo edit');
    expect((await readPlan()).nodes).toHaveLength(9);
    await press('Undo edit');
    expect(await readPlan()).toMatchObject(STARTER_GRAPH);
  });

  it('opens a step’s guide entry', async () => {
    await openStep('Scissor sweep');
    await press('Open in the guide');
    expect(await screen.findByLabelText(/^Scissor sweep.*, step 1 of/)).toBeVisible();
  });
});

describe('a user whose subscription expired', () => {
  beforeEach(async () => {
    await addPlan();
    await grantPro(testDatabase.database, TEST_NOW);
    await renderApp(testDatabase, { url: '/game-plans' });
    await press(/^A game/);
  });

  it('reads a plan without its editing controls', async () => {
    await openStep('Scissor sweep');
    expect(screen.getByText('Open in the guide')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Add|Delete|Rename) / })).toBeNull();
  });

  it('cannot move a node', async () => {
    await dragScissorSweep();
    expect(await readPlan()).toMatchObject(STARTER_GRAPH);
  });

  it('can delete the plan', async () => {
    await press('More');
    await press('Delete plan');
    expect(await readPlan()).toBeNull();
  });
});
