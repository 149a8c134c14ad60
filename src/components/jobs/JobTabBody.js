// The frame of one of a job's tabs: a padded, scrolling body and a pinned footer.
// Pass `scroll={false}` for a List.
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {Stack} from '~components/kit';
import {paint} from '~theme';

export const JobTabBody = ({scroll = true, footer, children}) => (
  <>
    {scroll ? (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PADDED}>
        {children}
      </ScrollView>
    ) : (
      <Stack grow gap={0}>
        {children}
      </Stack>
    )}
    {!!footer && <Pinned gap={8}>{footer}</Pinned>}
  </>
);

const PADDED = {flexGrow: 1, padding: 16, paddingTop: 12, gap: 12};

const Pinned = styled(Stack)`
  padding: 10px 16px;
  border-top-width: 1px;
  border-top-color: ${paint('border')};
  background-color: ${paint('card')};
`;
