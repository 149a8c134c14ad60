// A header button that opens a record's less common actions.
import {useState} from 'react';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {HeaderButton} from './Button';
import {ActionSheet} from './Sheet';

export const HeaderMenu = ({label, title, actions}) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon={Ellipsis}
        label={label}
        onPress={() => setOpen(true)}
      />
      <ActionSheet {...{open, title, actions}} onClose={() => setOpen(false)} />
    </>
  );
};
