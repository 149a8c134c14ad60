// The white sheet that a day or a week is drawn on, with its pinned `heading`.
import {Card, Divider} from '~components/kit';

export const CalendarCard = ({heading, children}) => (
  <Card grow gap={0} padding={0} style={CLIPPED}>
    {heading}
    {!!heading && <Divider />}
    {children}
  </Card>
);

const CLIPPED = {overflow: 'hidden'};
