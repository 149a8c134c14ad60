// The small button at the end of a row that deals with it.
import styled from 'styled-components/native';
import {Button} from '~components/kit';

export const FixButton = styled(Button)`
  min-width: 84px;
  max-width: 100%;
  min-height: 44px;
  padding: 6px 8px;
`;
