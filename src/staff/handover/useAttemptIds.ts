import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

interface AttemptIds {
  getAttemptId: (code: string) => string;
  /** Call it after a success, so that the server refuses a second use of `code`. */
  finishAttempt: (code: string) => void;
}

/**
 * Keeps one `attemptId` per code until the component unmounts. The server answers a repeated one
 * with its first success.
 */
export function useAttemptIds(): AttemptIds {
  const attemptIdsRef = useRef(new Map<string, string>());
  return {
    getAttemptId(code) {
      const attemptId = attemptIdsRef.current.get(code) ?? createUuid();
      attemptIdsRef.current.set(code, attemptId);
      return attemptId;
    },
    finishAttempt(code) {
      attemptIdsRef.current.delete(code);
    },
  };
}
