import type { ReactNode } from 'react';

export function NoteConflict(_props: { flavorId: string; children: ReactNode }) {
  return _props.children;
}
