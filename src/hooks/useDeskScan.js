import { useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { readDeskCode, refuseDeskCode } from '@sidelight/rules';
import { useActions } from './useActions';
import { useClock } from './useClock';
import { useKiosk } from './useKiosk';
import { useShowTrouble } from './useShowTrouble';
import { useSyncStatus } from './useSyncStatus';

/** `outcome` is null while scanning, then `checking`, then what the queue answered. */
export const useDeskScan = () => {
  const { tenant } = useKiosk();
  const { queue } = useSyncStatus();
  const { confirmDesk } = useActions();
  const navigation = useNavigation();
  const showTrouble = useShowTrouble();
  const clock = useClock();
  const [outcome, setOutcome] = useState(null);
  // The camera reports a code on every frame, faster than a render can stop it.
  const hasScanned = useRef(false);

  const judge = text => {
    const code = readDeskCode(text);
    const refusal = code
      ? refuseDeskCode(code, { tenantId: tenant.id, at: clock.now() })
      : 'not_a_code';
    if (refusal) {
      return { status: 'rejected', code: refusal };
    }
    return queue.some(({ payload }) => payload.nonce === code.nonce)
      ? { status: 'pending' }
      : confirmDesk(code, { quiet: true });
  };

  return {
    outcome,
    scan: async text => {
      if (!hasScanned.current) {
        hasScanned.current = true;
        setOutcome({ status: 'checking' });
        const answer = await judge(text);
        setOutcome(answer);
        if (answer.code && !navigation.isFocused()) {
          showTrouble({ kind: 'deskConfirm', code: answer.code });
        }
      }
    },
    scanAgain: () => {
      hasScanned.current = false;
      setOutcome(null);
    },
  };
};
