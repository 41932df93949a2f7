import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { listSignInCodes } from './devApi';

const VISIBLE_CODE_COUNT = 3;

export default function SignInCodeList(): ReactElement {
  const { data: codes = [] } = useQuery({
    queryKey: ['codes'],
    queryFn: listSignInCodes,
    refetchInterval: 1000,
  });

  if (codes.length === 0) {
    return (
      <p>Request a code in the app with any e-mail address or phone number.</p>
    );
  }
  return (
    <ul>
      {codes.slice(0, VISIBLE_CODE_COUNT).map(({ identifier, code }) => (
        <li key={identifier + code}>
          <code>{code}</code> {identifier}
        </li>
      ))}
    </ul>
  );
}
