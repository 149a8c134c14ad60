// A person over their column or beside their row, with their booked hours, and a word if they are `away`.
// A tap shows them alone.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Text, Touch} from '~components/kit';
import {hoursText} from '~domain/schedule/wording';
import {steadyFrame, useSteady} from '~hooks/useSteady';
import {useBoard} from './boardContext';

const Person = steadyFrame(
  ({avatar, name, hours, gone, narrow, button = Touch, style, onPress}) => {
    const Frame = onPress ? button : View;
    return (
      <Frame {...(onPress && {onPress})} style={[styles.frame, style]}>
        <View aria-hidden>{avatar}</View>
        <View style={styles.words}>
          <Text variant={narrow ? 'tag' : 'strong'} numberOfLines={1}>
            {name}
          </Text>
          <Text
            variant="caption"
            color={gone ? 'danger' : 'muted'}
            numberOfLines={1}>
            {hours}
          </Text>
        </View>
      </Frame>
    );
  },
  ['avatar', 'name', 'hours'],
);

export const PersonHeading = memo(({person, booked, away, narrow, ...rest}) => {
  const {showPerson} = useBoard();
  const show = useSteady(() => showPerson(person.id));
  const gone = person.status === 'removed';
  const hours = [away, booked && hoursText(booked)].filter(Boolean).join(' · ');
  return (
    <Person
      {...rest}
      {...{gone, narrow}}
      avatar={
        <Avatar
          name={person.name}
          colorKey={person.colorKey}
          size={narrow ? 26 : 30}
        />
      }
      name={narrow ? person.shortName : person.name}
      hours={gone ? 'Has left' : hours || 'Free'}
      onPress={showPerson && show}
    />
  );
});

const styles = StyleSheet.create({
  frame: {
    minHeight: 46,
    padding: 4,
    gap: 5,
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: {flexShrink: 1, maxWidth: '100%'},
});
