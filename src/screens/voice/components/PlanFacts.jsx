import { AppText } from '../../../components/common';
import { useMeetingWords } from '../../../hooks/useMeetingWords';
import { dotted } from '../../../utils/dotted';

/** The times that the room will be held for, and the meeting meant, if there is one. */
const PlanFacts = ({ plan: { meeting, ...times } }) => {
  const words = useMeetingWords({ ...meeting, ...times });

  return (
    <AppText numberOfLines={1}>
      {dotted(words.times, meeting && words.title)}
    </AppText>
  );
};

export default PlanFacts;
