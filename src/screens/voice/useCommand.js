import { useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useActions';
import { useClock } from '../../hooks/useClock';
import { useKiosk } from '../../hooks/useKiosk';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { meetingMeant, planCommand } from './planCommand';

/**
 * The `plan` for an understood request, kept up to date, and `run`, which judges
 * it once more, queues it and hands `onRun` the plan and the queue's answer.
 */
export const useCommand = ({ intent, durationMin }, onRun) => {
  const { t } = useTranslation('room');
  const navigation = useNavigation();
  const actions = useActions();
  const schedule = useSchedule();
  const { timezone } = useKiosk().room;
  const clock = useClock();
  const now = useNow();
  // Chosen once, so that a late Yes cannot end the meeting that came after.
  const [meeting] = useState(() => meetingMeant(intent, schedule, now));
  const hasRun = useRef(false);

  const planAt = at =>
    planCommand(
      { intent, durationMin, meeting },
      { ...schedule, timezone, at },
    );

  // A refusal is final: someone who heard no has left by the time the room frees up.
  const [refused, setRefused] = useState(null);
  const current = refused ?? planAt(now);
  if (current.refusal && !refused) {
    setRefused(current);
  }

  const quiet = { quiet: true };
  const perform = {
    bookNow: ({ start, end }) =>
      actions.create(
        { start, end, title: t('adHocTitle'), source: 'voice' },
        quiet,
      ),
    checkIn: plan => actions.checkIn(plan.meeting, quiet),
    extend: plan => actions.extend(plan.meeting, plan.minutes, quiet),
    end: plan => actions.end(plan.meeting, quiet),
    findRoom: () => navigation.navigate('FindRoom'),
  }[intent];

  return {
    plan: current,
    run: () => {
      if (!hasRun.current) {
        hasRun.current = true;
        const plan = planAt(clock.now());
        onRun(plan, plan.refusal ? { code: plan.refusal } : perform(plan));
      }
    },
  };
};
