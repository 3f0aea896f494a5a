import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps = Omit<TextFieldProps, 'value'> & { name: string };

/** A TextField bound to the string field `name` of the enclosing Formik form. */
export function FormTextField({
  name,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps) {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={error ?? (meta.touched ? meta.error : undefined)}
      onChangeText={(text) => {
        void helpers.setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        // An empty field is reported on submit, so that moving past it does not shift the layout.
        // Skipping validation keeps an error that the server reported for the unchanged value.
        if (field.value) void helpers.setTouched(true, false);
        onBlur?.(event);
      }}
    />
  );
}
