import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export default function RealtimeProvider({ children }: Props): ReactNode {
  return children;
}
