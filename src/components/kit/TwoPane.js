// A list with the chosen record beside it on a wide screen, and the list alone on a phone.
import {createContext} from 'react';
import styled from 'styled-components/native';
import {useLayout} from '~hooks/useLayout';
import {paint} from '~theme';
import {Row, Stack} from './layout';
import {InsetsWithout} from './InsetsWithout';

// Tells a Page which pane it is in, so that the cloud and the banners show once.
export const PaneContext = createContext(null);

export const TwoPane = ({list, detail, placeholder}) => {
  const {wide, width} = useLayout();
  const listWidth = width < 1000 ? 320 : 380;
  return (
    <Panes grow gap={0} align="stretch">
      <Stack grow={!wide} style={wide && {width: listWidth}}>
        <PaneContext value={wide ? 'list' : null}>
          <InsetsWithout edge={wide && 'right'}>{list}</InsetsWithout>
        </PaneContext>
      </Stack>
      {wide && (
        <DetailPane>
          <PaneContext value="detail">{detail || placeholder}</PaneContext>
        </DetailPane>
      )}
    </Panes>
  );
};

const Panes = styled(Row)`
  background-color: ${paint('page')};
`;

const DetailPane = styled.View`
  flex: 1;
  min-width: 0;
  border-left-width: 1px;
  border-left-color: ${paint('border')};
`;
