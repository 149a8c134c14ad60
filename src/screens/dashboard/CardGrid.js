// The cards, in one, two or three columns. One that fails leaves the others standing.
import {Fragment, memo} from 'react';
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

const Pair = memo(({left, right}) => (
  <Row gap={12} align="stretch">
    {[left, right].map(card => (
      <Stack key={card.key} grow>
        {drawCard(card)}
      </Stack>
    ))}
  </Row>
));

const drawRow = ([left, right]) =>
  right ? <Pair key={left.key} {...{left, right}} /> : drawCard(left);

// `between` comes after the leading cards that are about today.
const drawColumn = (rows, between) => {
  const later = rows.findIndex(([card]) => !card.today);
  const at = later < 0 ? rows.length : later;
  return [
    ...rows.slice(0, at).map(drawRow),
    <Fragment key="between">{between}</Fragment>,
    ...rows.slice(at).map(drawRow),
  ];
};

export const CardGrid = memo(({cards, afterToday, onArrange}) => {
  const {columns, fontScale, largeText, width} = useLayout();
  // Large text needs wider cards.
  const most = columns - Number(largeText);
  const paired = fontScale <= 1.15 && width >= 340;
  return cards.length ? (
    <Row gap={12} align="flex-start">
      {columnsOf(cards, most, paired).map((rows, index) => (
        <Stack key={index} grow>
          {drawColumn(rows, afterToday)}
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
});
