// The operator's terms and privacy policy.
import {Button, Row} from '~components/kit';
import {useService} from '~hooks/useService';
import {openWebPage} from '~native/links';

export const useLegalLinks = () => {
  const {privacyUrl, termsUrl} = useService().data ?? {};
  return [
    ['Terms of use', termsUrl],
    ['Privacy policy', privacyUrl],
  ]
    .filter(([, url]) => url)
    .map(([label, url]) => ({label, onPress: () => openWebPage(url)}));
};

export const LegalLinks = () => {
  const links = useLegalLinks();
  return (
    links.length > 0 && (
      <Row wrap style={CENTRED}>
        {links.map(link => (
          <Button key={link.label} variant="link" {...link} />
        ))}
      </Row>
    )
  );
};

const CENTRED = {justifyContent: 'center'};
