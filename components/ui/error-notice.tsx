import type { ReactElement } from 'react';

import { Notice } from './notice';

/** Renders nothing without a `message`. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  return message === undefined ? null : <Notice tone="danger" message={message} />;
}
