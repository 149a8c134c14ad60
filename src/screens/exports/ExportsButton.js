// Opens the tax summary and the exports of the period that Reports shows.
import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import {HeaderButton} from '~components/kit';

export const ExportsButton = ({period: {from, to}}) => {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={Download}
      label="Tax and exports"
      onPress={() => navigation.navigate('Exports', {from, to})}
    />
  );
};
