import type {ReactElement, ReactNode} from 'react';

interface SystemDialogProps {
  title: string;
  message: string;
  /** Buttons and links. */
  children: ReactNode;
}

export function SystemDialog({title, message, children}: SystemDialogProps): ReactElement {
  return (
    <div className="system-scrim">
      <div className="system-dialog" role="alertdialog" aria-label={title}>
        <strong>{title}</strong>
        <p>{message}</p>
        <footer>{children}</footer>
      </div>
    </div>
  );
}
