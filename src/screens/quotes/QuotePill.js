// Where a quote stands, in a word or two.
import {Pill} from '~components/kit';

const LOOKS = {
  draft: {label: 'Draft', tone: 'neutral'},
  sent: {label: 'Waiting', tone: 'info'},
  accepted: {label: 'Accepted', tone: 'success'},
  declined: {label: 'Declined', tone: 'danger'},
  expired: {label: 'Expired', tone: 'warning'},
  replaced: {label: 'Replaced', tone: 'neutral'},
};

export const QuotePill = ({quote, state}) =>
  state === 'sent' && !quote.number ? (
    <Pill label="Waiting to send" tone="warning" />
  ) : (
    <Pill {...LOOKS[state]} />
  );
