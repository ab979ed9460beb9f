import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/lib/link/limits';

import { TextField, type TextFieldProps } from './TextField';

interface NameFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
}

export function NameField(props: NameFieldProps): ReactElement {
  // The name rule counts code points.
  const characterCount = Array.from(props.value.trim()).length;
  return (
    <TextField
      label="Name"
      suffix={`${characterCount}/${MAX_NAME_LENGTH}`}
      enterKeyHint="done"
      {...props}
    />
  );
}
