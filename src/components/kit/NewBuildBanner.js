// Offers a newer build. It never reloads by itself.
import {View} from 'react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useNewBuild} from '~hooks/useNewBuild';
import {Banner} from './states';

export const NewBuildBanner = ({style}) => {
  const {isReady, reload} = useNewBuild();
  return (
    isReady && (
      <View style={style}>
        <Banner
          tone="info"
          icon={RefreshCw}
          message={`A new version is ready.${reload ? '' : ' Save your changes first.'}`}
          action={reload && {label: 'Reload', onPress: reload}}
        />
      </View>
    )
  );
};
