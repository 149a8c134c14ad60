// A day's visits as small tiles. Past `most`, the last tile counts the rest and opens the day.
import {StyleSheet, Text as PlainText, View} from 'react-native';
import {Text} from '~components/kit';
import {dayText, personTag, shortTimeText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {Grip} from '../drag/Grip';
import {TileMark} from '../tiles/TileMark';
import {useVisitTile} from '../tiles/useVisitTile';

// `named` says whose it is, and `whole` adds the end and the address.
const VisitChip = ({piece, named, whole}) => {
  const {job, person, look, change, times, icon, grip} = useVisitTile(piece);
  const {people} = useBoard();
  const facts = [
    whole ? times : shortTimeText(piece),
    named && personTag(person, people.bookable),
    change,
    whole && job.address,
  ].filter(Boolean);
  return (
    <Grip {...grip([job.title, ...facts], styles.chip)}>
      <PlainText numberOfLines={named || whole ? 1 : 2} style={look.title}>
        {job.title}
      </PlainText>
      <PlainText
        numberOfLines={1}
        style={[look.facts, icon && look.besideIcon]}>
        {facts.join(' · ')}
      </PlainText>
      {icon && <TileMark icon={icon} person={person} />}
    </Grip>
  );
};

export const VisitChips = ({pieces, most, paired, onMore, ...chip}) => {
  const backgroundColor = useLook().colors.tile;
  const shown = pieces.length > most ? pieces.slice(0, most - 1) : pieces;
  const rest = pieces.length - shown.length;
  const place = paired ? styles.half : styles.full;
  return (
    <View pointerEvents="box-none" style={styles.chips}>
      {shown.map((piece, index) => (
        <View key={index} style={place}>
          <VisitChip piece={piece} {...chip} />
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
  full: {width: '100%', padding: 2},
  half: {width: '50%', padding: 2},
  chip: {minHeight: 44, justifyContent: 'center', borderRadius: 8},
});
