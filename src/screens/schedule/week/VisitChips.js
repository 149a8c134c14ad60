// A day's visits as small tiles. Past `most`, the last tile counts the rest and opens the day.
import {StyleSheet, Text as PlainText, View} from 'react-native';
import {Text} from '~components/kit';
import {dayText, personTag, shortTimeText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {Grip} from '../drag/Grip';
import {TileMark} from '../tiles/TileMark';
import {useVisitTile} from '../tiles/useVisitTile';

// A customer with sites of their own has many jobs, which only the street tells apart.
const whereText = (job, customer) => {
  const [street] = job.address.split(/[,\n]/);
  return job.siteId ? street : (customer?.name ?? street);
};

// `named` says whose it is, `placed` who or where it is for, and `whole` adds the end and the address.
const VisitChip = ({piece, named, placed, whole}) => {
  const {job, person, look, change, times, icon, grip} = useVisitTile(piece);
  const {people, customers} = useBoard();
  const where = placed && whereText(job, customers.get(job.customerId));
  const facts = [
    whole ? times : shortTimeText(piece),
    named && personTag(person, people.bookable),
    change,
    whole && job.address,
  ].filter(Boolean);
  return (
    <Grip {...grip([job.title, where, ...facts], styles.chip)}>
      <PlainText numberOfLines={named || whole ? 1 : 2} style={look.title}>
        {job.title}
      </PlainText>
      {!!where && (
        <PlainText numberOfLines={1} style={look.facts}>
          {where}
        </PlainText>
      )}
      <PlainText
        numberOfLines={1}
        style={[look.facts, icon && look.besideIcon]}>
        {facts.join(' · ')}
      </PlainText>
      {icon && <TileMark icon={icon} person={person} />}
    </Grip>
  );
};

export const VisitChips = ({pieces, most, note, onMore, ...chip}) => {
  const backgroundColor = useLook().colors.tile;
  const shown = pieces.length > most ? pieces.slice(0, most - 1) : pieces;
  const rest = pieces.length - shown.length;
  return (
    <View pointerEvents="box-none" style={styles.chips}>
      {!!note && (
        <View pointerEvents="none" style={styles.note}>
          <Text variant="tag" color="muted" numberOfLines={2}>
            {note}
          </Text>
        </View>
      )}
      {shown.map((piece, index) => (
        <View key={index} style={styles.place}>
          <VisitChip piece={piece} {...chip} />
        </View>
      ))}
      {rest > 0 && (
        <View style={styles.place}>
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
  chips: {flex: 1},
  place: {padding: 2},
  note: {padding: 4},
  chip: {minHeight: 44, justifyContent: 'center', borderRadius: 8},
});
