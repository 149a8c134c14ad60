// Says how much of a finished job's quote an invoice leaves, and asks whether that is still to come.
import {useState} from 'react';
import {Banner, SwitchRow} from '~components/kit';

// `rest` comes from sendingOf. The switch starts at its `isToCome`.
// It is given `money`, since a dialog is drawn outside the device's records.
export const MoreToCome = ({rest, money, onChange}) => {
  const [isToCome, setIsToCome] = useState(rest.isToCome);
  const left = `${money(rest.amount)} of the quote is left`;
  const ending = `${left}, and will not be listed to be invoiced.`;
  const change = value => {
    setIsToCome(value);
    onChange(value);
  };
  return rest.mayCome ? (
    <SwitchRow
      label="More to invoice later"
      hint={isToCome ? `${left}, and stays to be invoiced.` : ending}
      value={isToCome}
      onChange={change}
    />
  ) : (
    <Banner message={ending} />
  );
};
