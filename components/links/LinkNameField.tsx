import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/lib/link/limits';

interface LinkNameFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
}

export function LinkNameField(props: LinkNameFieldProps): ReactElement {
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
