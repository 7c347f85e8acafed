import { AppText } from '../../../components/common';
import { useMeetingWords } from '../../../hooks/useMeetingWords';

/** The times that the room will be held for, and the meeting meant, if there is one. */
const PlanFacts = ({ plan: { meeting, ...times } }) => {
  const words = useMeetingWords({ ...meeting, ...times });

  return (
    <AppText numberOfLines={1}>
      {meeting ? `${words.times} · ${words.title}` : words.times}
    </AppText>
  );
};

export default PlanFacts;
