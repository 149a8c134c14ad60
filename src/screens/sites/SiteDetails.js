// What the crew needs at a site: how to get in, and whom to ring.
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import {ContactButtons} from '~components/customers/ContactButtons';
import {
  Card,
  Fact,
  Icon,
  IconButton,
  Row,
  showToast,
  Stack,
  Text,
} from '~components/kit';
import {formatPhone} from '~domain/contacts/phoneNumbers';
import {contactAt} from '~hooks/useJobContact';
import {useBusiness} from '~hooks/useRecords';
import {copyText} from '~native/clipboard';

export const AddressLine = ({address}) => {
  const copy = async () => {
    await copyText(address);
    showToast('Address copied');
  };
  return (
    !!address && (
      <Row>
        <Stack grow>
          <Fact icon={MapPin} color="text">
            {address}
          </Fact>
        </Stack>
        <IconButton
          variant="outline"
          icon={Copy}
          label="Copy address"
          onPress={copy}
        />
      </Row>
    )
  );
};

export const SiteDetails = ({site, address}) => {
  const {country} = useBusiness();
  const {contactName, contactPhone, crewNotes} = site;
  return (
    <>
      <AddressLine address={address || site.address} />
      {!!crewNotes && (
        <Card label="Notes for the crew" fill="band" padding={12}>
          <Row align="flex-start">
            <Icon icon={KeyRound} size={18} />
            <Text grow selectable variant="medium">
              {crewNotes}
            </Text>
          </Row>
        </Card>
      )}
      <Fact icon={User} color="text">
        {[contactName, contactPhone && formatPhone(contactPhone, country)]
          .filter(Boolean)
          .join('\n')}
      </Fact>
      <ContactButtons customer={contactAt(site)} />
    </>
  );
};
