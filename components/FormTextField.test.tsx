import { screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';
import { object, string } from 'yup';

import { renderComponent } from '@/test/renderComponent';

import { FormTextField } from './FormTextField';

const schema = object({ password: string().min(8, 'Too short') });

function renderPasswordForm() {
  renderComponent(
    <Formik initialValues={{ password: '' }} validationSchema={schema} onSubmit={jest.fn()}>
      <FormTextField name="password" label="Password" isPassword />
    </Formik>,
  );
}

describe('FormTextField', () => {
  it('shows no error during the first entry', async () => {
    renderPasswordForm();

    await userEvent.type(screen.getByLabelText('Password'), 'abc', { skipBlur: true });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the error once the field loses focus', async () => {
    renderPasswordForm();

    await userEvent.type(screen.getByLabelText('Password'), 'abc');

    expect(await screen.findByRole('alert')).toHaveTextContent('Too short');
  });

  it('reveals a password on request', async () => {
    renderPasswordForm();

    await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
