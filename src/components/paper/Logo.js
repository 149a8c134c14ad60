// A business's logo, on white as it is on paper.
import {useMemo} from 'react';
import {Image} from 'react-native';
import styled from 'styled-components/native';
import {logoUriOf} from '~domain/records/logos/kind';
import {useRecord} from '~hooks/useRecords';
import {paint} from '~theme';

export const Logo = ({id}) => {
  const logo = useRecord('logos', id);
  const source = useMemo(() => logo && {uri: logoUriOf(logo)}, [logo]);
  return (
    !!source && (
      <Ground>
        <Image
          role="img"
          aria-label="Logo"
          source={source}
          resizeMode="contain"
          style={PICTURE}
        />
      </Ground>
    )
  );
};

const PICTURE = {width: 132, height: 48};

const Ground = styled.View`
  align-self: flex-start;
  padding: 6px;
  border: 1px solid ${paint('border')};
  border-radius: 10px;
  background-color: ${paint('onViewer')};
`;
