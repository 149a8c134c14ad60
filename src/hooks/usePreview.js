// Opens a file that is only on this device: a picture here, anything else in another app.
import {useNavigation} from '@react-navigation/native';
import {isPicture} from '~domain/documents/files';
import {showingFailure} from '~utils/notices';
import {useFileSharing} from './useFileSharing';

export const usePreview = () => {
  const navigation = useNavigation();
  const {open} = useFileSharing();
  return file =>
    isPicture(file)
      ? navigation.navigate('PicturePreview', {id: file.id})
      : showingFailure(() => open(file));
};
