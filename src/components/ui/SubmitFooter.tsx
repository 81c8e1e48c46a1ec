import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Column } from './Stack';

interface SubmitFooterProps extends ButtonProps {
  /** An error that belongs to no visible field. */
  error?: string;
}

/** The footer of a form screen. */
export function SubmitFooter({ error, ...button }: SubmitFooterProps) {
  return (
    <Column fill gap="sm">
      {error ? <Notice message={error} /> : null}
      <Button {...button} />
    </Column>
  );
}
