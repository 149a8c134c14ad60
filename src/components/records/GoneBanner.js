// Tells whoever has a form open that its record has gone meanwhile.
import SearchX from 'lucide-react-native/icons/search-x';
import {Banner} from '~components/kit';
import {useAccount} from '~hooks/useAccount';

export const GoneBanner = ({noun}) => {
  const {can} = useAccount();
  const fate = can('runJobs') ? 'deleted' : 'deleted or hidden from you';
  return (
    <Banner
      icon={SearchX}
      message={`This ${noun} was ${fate} while you had it open. What you typed is still here.`}
    />
  );
};
