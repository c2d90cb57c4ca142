import { useEffect, useRef } from 'react';
import { isOnline, onConnectionChange } from '../../platform/network';
import { useAction, type Action } from './use-action';

/** Calls back when the device reports that it is online. A phone also does so at the start. */
export function useReconnect(listener: () => void): void {
  const latest = useRef(listener);
  useEffect(() => void (latest.current = listener));
  useEffect(() => onConnectionChange((online) => online && latest.current()), []);
}

/** An action that needs the network. A failure during an outage is shown until the outage ends; any other stays. */
export function useOnlineAction<A extends unknown[]>(work: (...args: A) => Promise<unknown>): Action<A> {
  const failedOffline = useRef(false);
  const action = useAction(async (...args: A) => {
    try {
      await work(...args);
    } catch (error) {
      failedOffline.current = !(await isOnline());
      throw error;
    }
  });
  useReconnect(() => failedOffline.current && action.clearError());
  return action;
}
