import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SERVER_URL } from '../serverUrl';
import { listDemoAccounts } from './devApi';

type Props = { onSelect: (identifier: string) => Promise<void> };

export default function DemoAccountList({ onSelect }: Props): ReactElement {
  const accounts = useQuery({
    queryKey: ['accounts'],
    queryFn: listDemoAccounts,
    retry: true,
    retryDelay: 1000,
  });
  const signIn = useMutation({ mutationFn: onSelect });

  if (!accounts.data) {
    return <p>Waiting for the server at {SERVER_URL}…</p>;
  }
  return (
    <div className="accounts">
      {accounts.data.map(({ identifier, nickname, description }) => (
        <button
          key={identifier}
          title={identifier}
          onClick={() => signIn.mutate(identifier)}
        >
          <strong>{nickname}</strong>
          <span>{description}</span>
        </button>
      ))}
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
    </div>
  );
}
