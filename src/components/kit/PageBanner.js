// A banner under a page's header. It brings its own spacing, so one that is not shown leaves no gap.
import styled from 'styled-components/native';
import {Banner} from './states';

export const PageBanner = props => (
  <Spacing>
    <Banner {...props} />
  </Spacing>
);

const Spacing = styled.View`
  padding: 10px 16px 0;
`;
