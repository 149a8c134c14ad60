// A person over their column or beside their row, with their booked hours, and a word if they are `away`.
// A tap shows them alone.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Text, Touch} from '~components/kit';
import {hoursText} from '~domain/schedule/wording';
import {steadyFrame} from '~hooks/useSteady';
import {useBoard} from './boardContext';

const Person = steadyFrame(
  ({person, narrow, button = Touch, style, children}) => {
    const {showPerson} = useBoard();
    const Frame = showPerson ? button : View;
    const press = showPerson && {onPress: () => showPerson(person.id)};
    return (
      <Frame {...press} style={[styles.frame, style]}>
        <View aria-hidden>
          <Avatar
            name={person.name}
            colorKey={person.colorKey}
            size={narrow ? 26 : 30}
          />
        </View>
        <View style={styles.words}>
          <Text variant={narrow ? 'tag' : 'strong'} numberOfLines={1}>
            {narrow ? person.shortName : person.name}
          </Text>
          {children}
        </View>
      </Frame>
    );
  },
);

export const PersonHeading = memo(({booked, away, ...rest}) => {
  const gone = rest.person.status === 'removed';
  const hours = [away, booked && hoursText(booked)].filter(Boolean).join(' · ');
  return (
    <Person {...rest}>
      <Text
        variant="caption"
        color={gone ? 'danger' : 'muted'}
        numberOfLines={1}>
        {gone ? 'Has left' : hours || 'Free'}
      </Text>
    </Person>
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
