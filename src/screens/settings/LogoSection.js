// The logo at the top of the business's papers.
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {Button, Row, Text, TitledCard} from '~components/kit';
import {Logo} from '~components/paper/Logo';
import {useAccount} from '~hooks/useAccount';
import {useLogo} from './useLogo';

export const LogoSection = () => {
  const mayChange = useAccount().canChange('manageBusiness');
  const {logoId, choose, remove} = useLogo();
  return (
    <TitledCard title="Logo">
      <Logo id={logoId} />
      <Text variant="small" color="muted">
        {logoId
          ? 'It heads your invoices, quotes and reports. What you have sent keeps the logo that it had.'
          : 'A logo heads your invoices, quotes and reports.'}
      </Text>
      {mayChange && (
        <Row align="stretch">
          <Button
            grow={1}
            variant="outline"
            icon={ImagePlus}
            label={logoId ? 'Change' : 'Add a logo'}
            onPress={choose}
          />
          {!!logoId && (
            <Button
              grow={1}
              variant="outline"
              label="Remove"
              onPress={remove}
            />
          )}
        </Row>
      )}
    </TitledCard>
  );
};
