// One site, with the jobs that have been done there.
import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {
  confirmAction,
  HeaderMenu,
  Page,
  showToast,
  TitledCard,
  UnsentPill,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {useAccount} from '~hooks/useAccount';
import {useIsUnsent, useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {CustomerJobs} from '~screens/customers/CustomerJobs';
import {deleteStep} from '~utils/steps';
import {SiteDetails} from './SiteDetails';

const FoundSite = ({site, customer}) => {
  const navigation = useNavigation();
  const save = useSave();
  const editable = useAccount().canChange('runJobs');
  const unsent = useIsUnsent(site.id);
  const edit = () => navigation.navigate('SiteForm', {id: site.id});

  const remove = async () => {
    const agreed = await confirmAction({
      title: 'Delete this site?',
      message: 'Its contact and notes go. Its jobs stay, with their addresses.',
      action: 'Delete site',
      danger: true,
    });
    if (agreed) {
      await save(deleteStep('sites', site.id));
      navigation.goBack();
      showToast('Site deleted');
    }
  };

  return (
    <Page
      maxWidth={640}
      title={site.address}
      subtitle={customer.name}
      actions={
        editable && (
          <HeaderMenu
            label="Site actions"
            title={site.address}
            actions={[
              {label: 'Edit site', icon: Pencil, onPress: edit},
              {
                label: 'Delete site',
                icon: Trash,
                danger: true,
                onPress: remove,
              },
            ]}
          />
        )
      }>
      <TitledCard
        title="Site"
        right={unsent && <UnsentPill />}
        link={editable && {label: 'Edit', onPress: edit}}>
        <SiteDetails site={site} />
      </TitledCard>
      <CustomerJobs {...{customer, site}} />
    </Page>
  );
};

export const SitePage = ({route: {params}}) => {
  const site = useRecord('sites', params.id);
  const customer = useRecord('customers', site?.customerId);
  return customer ? (
    <FoundSite {...{site, customer}} />
  ) : (
    <MissingRecord title="Site" />
  );
};
