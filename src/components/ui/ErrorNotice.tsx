import type { ReactElement } from 'react';
import { Notice } from './Notice';

/** Shows why a form was not saved, and nothing while there is no `message`. */
export function ErrorNotice({ message }: { message: string | null | undefined }): ReactElement | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}
