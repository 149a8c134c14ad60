// Opens the texts about a visit, when its job has someone to text.
import {useState} from 'react';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {Button, IconButton} from '~components/kit';
import {TellSheet} from './TellSheet';

// It is an icon, unless it is `worded`.
export const TextButton = ({visit, contact, worded, ...rest}) => {
  const [open, setOpen] = useState(false);
  const Opener = worded ? Button : IconButton;
  return (
    !!(visit && contact?.phoneE164) && (
      <>
        <Opener
          variant="outline"
          icon={MessageSquare}
          label={worded ? 'Text' : `Text ${contact.name}`}
          onPress={() => setOpen(true)}
          {...rest}
        />
        {open && <TellSheet visit={visit} onClose={() => setOpen(false)} />}
      </>
    )
  );
};
