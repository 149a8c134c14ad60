// Names refused work on whichever screen is open, until the user has looked or dismissed it.
import {useEffect} from 'react';
import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTables} from '~hooks/useRecords';
import {useRescue, useStranded} from '~hooks/useRescue';
import {APP_OUTDATED} from '~utils/setAside';
import {refusalText} from '~utils/writeWording';
import {PageBanner} from './PageBanner';

const screenOf = ({upload}) => (upload ? 'Uploads' : 'Unsent');

const isNews = ({write: {refusal}}) =>
  !refusal.noticed && refusal.code !== APP_OUTDATED.code;

const keysOf = pieces => pieces.map(({key}) => key);

const News = ({pieces}) => {
  const navigation = useNavigation();
  const rescue = useRescue();
  const tables = useTables();
  const [first, ...others] = pieces;
  const more = others.length ? ` ${others.length} more refused.` : '';
  return (
    <PageBanner
      tone="danger"
      icon={CircleAlert}
      message={refusalText(first, tables) + more}
      action={{
        label: 'Resolve',
        onPress: () => navigation.navigate(screenOf(first)),
      }}
      onClose={() => rescue.noteSeen(keysOf(pieces))}
    />
  );
};

// The screen that lists them has told the user. With a full disk, the banner does so again.
const Listed = ({pieces}) => {
  const rescue = useRescue();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      rescue.noteSeen(keysOf(pieces)).catch(() => {});
    }
  }, [rescue, isFocused, pieces]);
  return null;
};

export const RefusalBanner = () => {
  const {name} = useRoute();
  const news = useStranded().filter(isNews);
  const listed = news.filter(piece => screenOf(piece) === name);
  if (listed.length) {
    return <Listed pieces={listed} />;
  }
  return news.length > 0 && <News pieces={news} />;
};
