import { Column } from '../Layout';
import { Text } from '../Text';

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, errorMessage, fill, children }) {
  return (
    <Column gap={6} fill={fill}>
      {label && (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {errorMessage && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      )}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
