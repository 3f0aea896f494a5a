import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@/test/fakeApi/createFakeTransport';
import { buildWorkerSnapshot } from '@/test/helpers/builders';
import { fillField, pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';

const PARAMETER_ROUTE = '/farms/{farmId}/parameters/{parameterId}';

describe('as the owner', () => {
  async function openPhForm() {
    const { api } = await renderApp();
    api.handle('post', '/warning-limits', () => ({ warningLow: 7.5, warningHigh: 8.7 }));
    await navigateTo('ParameterForm', { parameterId: 'ph' });
    await screen.findByText('Above 8.7');
    return api;
  }

  it.each([
    ['Target low', '8.5', 'The low value cannot be above the high value'],
    ['Target high', '15', 'Keep it within the valid values, 0 to 14'],
    ['Lowest valid', '14', 'This has to be below the highest valid value'],
    ['Warning margin', '0.0001', 'Use at most 3 decimal places'],
  ])('refuses %s of %s without a request', async (label, text, expected) => {
    const api = await openPhForm();

    await fillField(label, text);
    await pressButton('Save parameter');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(api.listRequests(PARAMETER_ROUTE)).toEqual([]);
  });

  it('keeps the typed name when the server refuses it', async () => {
    const api = await openPhForm();
    api.handle('put', PARAMETER_ROUTE, () => {
      throw new FakeApiError('validation_failed', [{ field: 'name', code: 'duplicate_name' }]);
    });

    await fillField('Name', 'Salinity');
    await pressButton('Save parameter');

    expect(await screen.findByText('This name is already in use')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Salinity');
  });

  it('offers no archiving of the last active system', async () => {
    await renderApp();

    await navigateTo('WaterSystems');

    expect(screen.getByText('Main system')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Archive Main system')).toBeNull();
  });
});

describe('as a worker', () => {
  it.each(['Parameters', 'WaterSystems'] as const)('shows %s read-only', async (routeName) => {
    await renderApp({ snapshot: buildWorkerSnapshot() });

    await navigateTo(routeName);

    expect(screen.getByText('Only the farm’s owner can change this.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Add|Archive|Restore)/ })).toBeNull();
  });

  it('shows a parameter without fields', async () => {
    await renderApp({ snapshot: buildWorkerSnapshot() });

    await navigateTo('ParameterForm', { parameterId: 'ph' });

    expect(screen.getByText('7.8–8.4')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Target low')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Save parameter' })).toBeNull();
  });
});
