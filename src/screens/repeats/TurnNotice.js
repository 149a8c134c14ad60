// Says where a draft that nobody wrote came from, and why it was not sent.
import Repeat from 'lucide-react-native/icons/repeat';
import {Banner} from '~components/kit';
import {HELD_BECAUSE, isTurnToSend} from '~domain/reminders/turns';
import {useLocalWords} from '~hooks/useLocalWords';

export const TurnNotice = ({invoice}) => {
  const {day} = useLocalWords();
  const {turn} = invoice;
  const reason = HELD_BECAUSE[turn?.heldBecause];
  return (
    isTurnToSend(invoice) && (
      <Banner
        tone={reason ? 'warning' : 'info'}
        icon={Repeat}
        message={`This is the repeating invoice of ${day(turn.day)}. ${reason ?? 'Check it, then send it.'}`}
      />
    )
  );
};
