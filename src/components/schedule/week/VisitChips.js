// A day's visits as small tiles. Past `most`, the last tile counts the rest and opens the day.
import {StyleSheet, Text as PlainText, View} from 'react-native';
import {Icon, Row, Text} from '~components/kit';
import {dayText, shortTimeText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {Grip} from '../drag/Grip';
import {VisitTile} from '../VisitTile';

const VisitChip = ({piece, named, lines}) => (
  <VisitTile piece={piece} style={styles.chip}>
    {({job, person: {colors, initials}, look, mark, icon}) => (
      <>
        <PlainText numberOfLines={lines} style={look.title}>
          {job.title}
        </PlainText>
        <Row gap={2}>
          <PlainText numberOfLines={1} style={[look.facts, styles.when]}>
            {[
              shortTimeText(piece),
              named && initials,
              mark !== 'Overlaps' && mark,
            ]
              .filter(Boolean)
              .join(' · ')}
          </PlainText>
          {icon && <Icon icon={icon} size={12} color={colors.text} />}
        </Row>
      </>
    )}
  </VisitTile>
);

export const VisitChips = ({pieces, most, across = 1, named, onMore}) => {
  const backgroundColor = useLook().colors.tile;
  const shown = pieces.length > most ? pieces.slice(0, most - 1) : pieces;
  const rest = pieces.length - shown.length;
  const place = [styles.place, {width: `${100 / across}%`}];
  return (
    <View pointerEvents="box-none" style={styles.chips}>
      {shown.map(piece => (
        <View key={piece.visit.id} style={place}>
          <VisitChip piece={piece} named={named} lines={across > 1 ? 1 : 2} />
        </View>
      ))}
      {rest > 0 && (
        <View style={place}>
          <Grip
            label={`${rest} more on ${dayText(pieces[0].day)}`}
            onPress={onMore}
            style={[styles.chip, {backgroundColor}]}>
            <Text variant="tag" align="center">
              +{rest} more
            </Text>
          </Grip>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
  },
  when: {flex: 1},
  place: {padding: 2},
  chip: {minHeight: 44, justifyContent: 'center', borderRadius: 8},
});
