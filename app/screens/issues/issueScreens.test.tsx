import { act, screen } from '@testing-library/react-native';

import { buildBox, buildCrab, buildOpenIssue, buildSnapshot } from '@/test/helpers/builders';
import { chooseOption, fillField, pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';

const issue = buildOpenIssue({ treatmentCount: 2 });
const crab = buildCrab({ openIssues: [issue] });
const snapshot = buildSnapshot({ boxes: [buildBox('A-001', crab)] });

describe('issue form', () => {
  it('needs a symptom or a title', async () => {
    await renderApp({ snapshot });
    await navigateTo('IssueForm', { boxId: 'A-001' });

    await pressButton('Save issue');

    expect(await screen.findByText('Choose a symptom or type a title')).toBeOnTheScreen();
  });

  it('saves the first treatment under the new issue', async () => {
    const { api, session } = await renderApp({ snapshot });
    await navigateTo('IssueForm', { boxId: 'A-001' });
    await chooseOption('Lethargy');
    await fillField('Treatment', 'Freshwater dip');

    await pressButton('Save issue');
    await screen.findByText('Issue saved for A-001');
    await act(session.syncNow);

    const issueId = api.storedItems[0]?.payload.id;
    expect(api.storedItems).toMatchObject([
      { kind: 'issue', payload: { title: 'Lethargy', symptom: 'Lethargy' } },
      { kind: 'treatment', payload: { issueId, action: 'Freshwater dip' } },
    ]);
  });
});

describe('issue detail', () => {
  it('opens offline from the snapshot alone', async () => {
    await renderApp({ snapshot, isOnline: false });

    await navigateTo('IssueDetail', { issueId: issue.id });

    expect(await screen.findByText(/2 more treatments show/)).toBeOnTheScreen();
    expect(screen.getByText('Shell spots')).toBeOnTheScreen();
  });

  it('keeps a typed treatment when another phone removes the crab', async () => {
    const { api, session } = await renderApp({ snapshot });
    api.handle('get', '/farms/{farmId}/issues/{issueId}', () => ({
      ...issue,
      crabId: crab.id,
      boxId: 'A-001',
      state: 'open' as const,
      treatments: [],
    }));
    await navigateTo('IssueDetail', { issueId: issue.id });
    await pressButton('Add treatment');
    await fillField('Treatment', 'Freshwater dip');

    await act(async () => {
      api.updateSnapshot({ boxes: [buildBox('A-001')] });
      await session.syncNow();
    });

    expect(screen.getByDisplayValue('Freshwater dip')).toBeOnTheScreen();
  });

  it('resolves and reopens an issue offline', async () => {
    const { session } = await renderApp({ snapshot, isOnline: false });
    await navigateTo('IssueDetail', { issueId: issue.id });
    await pressButton('Resolve');
    await pressButton('Mark as resolved');

    await pressButton('Reopen');

    await screen.findByText('Issue reopened');
    const actual = session.farmStore.getState().state?.boxesById.get('A-001')?.crab?.openIssues;
    expect(actual).toEqual([issue]);
  });
});

describe('open issues', () => {
  it('lists each issue with its box', async () => {
    await renderApp({ snapshot });

    await navigateTo('OpenIssues');

    expect(await screen.findByText('A-001 · Shell spots')).toBeOnTheScreen();
  });
});
