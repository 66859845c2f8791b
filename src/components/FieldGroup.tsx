import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column } from './Stack';

interface FieldGroupProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps) {
  return (
    <Column gap="sm">
      {label !== undefined && <AppText variant="labelStrong">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="label" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
