import { useRef } from 'react';
import type { MutationResult } from '../../components/form/types';

type SendRequest = () => Promise<MutationResult>;

/** Returns a function that sends requests one after another, so that the last tap wins on the server. */
export function useRequestQueue(): (
  sendRequest: SendRequest,
) => Promise<MutationResult> {
  const lastRequestRef = useRef<Promise<MutationResult>>(Promise.resolve({}));
  return sendRequest => {
    lastRequestRef.current = lastRequestRef.current.then(sendRequest);
    return lastRequestRef.current;
  };
}
