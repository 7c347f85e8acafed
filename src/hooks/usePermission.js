import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';

/** `status` is null until it is known, and is read again on a return from the system's settings. */
export const usePermission = name => {
  const { permissions, lifecycle } = useDevice();
  const [status, setStatus] = useState(null);

  const ask = useCallback(
    async method => {
      const answer = await permissions[method](name).catch(() => 'denied');
      setStatus(answer);
      return answer;
    },
    [permissions, name],
  );

  useEffect(() => {
    ask('check');
    return lifecycle.onForeground(() => ask('check'));
  }, [ask, lifecycle]);

  return { status, request: useCallback(() => ask('request'), [ask]) };
};
