// The cards, in one, two or three columns. One that fails leaves the others standing.
import {memo} from 'react';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {BlankState, Row, SectionBoundary, Stack} from '~components/kit';
import {useLayout} from '~hooks/useLayout';
import {columnsOf} from './arrangement';

const PlacedCard = memo(({card: {name, component: Content, props}}) => (
  <SectionBoundary name={name}>
    <Content {...props} />
  </SectionBoundary>
));

const drawCard = card => <PlacedCard key={card.key} card={card} />;

const drawRow = row =>
  row.length === 1 ? (
    drawCard(row[0])
  ) : (
    <Row key={row[0].key} gap={12} align="stretch">
      {row.map(card => (
        <Stack key={card.key} grow>
          {drawCard(card)}
        </Stack>
      ))}
    </Row>
  );

export const CardGrid = ({cards, onArrange}) => {
  const {columns, fontScale, width} = useLayout();
  // Large text needs wider cards.
  const most = columns - Number(fontScale > 1.3);
  const paired = fontScale <= 1.15 && width >= 340;
  return cards.length ? (
    <Row gap={12} align="flex-start">
      {columnsOf(cards, most, paired).map((rows, index) => (
        <Stack key={index} grow>
          {rows.map(drawRow)}
        </Stack>
      ))}
    </Row>
  ) : (
    <BlankState
      icon={LayoutGrid}
      title="Every card is hidden"
      action={{label: 'Choose cards', onPress: onArrange}}
    />
  );
};
