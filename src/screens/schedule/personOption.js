// A person as a picker's option.
import {View} from 'react-native';
import {Avatar} from '~components/kit';

export const personOption = ({id, name, colorKey}) => ({
  value: id,
  label: name,
  left: (
    <View aria-hidden>
      <Avatar name={name} colorKey={colorKey} />
    </View>
  ),
});

export const EVERYONE = {value: null, label: 'Everyone'};
