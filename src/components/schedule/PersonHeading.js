// A person over their column or beside their row, with their booked hours. A tap shows them alone.
import {memo} from 'react';
import {View} from 'react-native';
import {Avatar, Stack, Text, Touch} from '~components/kit';
import {hoursText} from '~domain/schedule/wording';
import {useBoard} from './boardContext';

export const PersonHeading = memo(
  ({person, booked, narrow, button = Touch, style}) => {
    const {showPerson} = useBoard();
    const hours = booked ? hoursText(booked) : 'Free';
    const Frame = showPerson ? button : View;
    const press = showPerson && {
      label: `${person.name}, ${hours}`,
      onPress: () => showPerson(person.id),
    };
    return (
      <Frame {...press} style={[FRAME, style]}>
        <Avatar
          name={person.name}
          colorKey={person.colorKey}
          size={narrow ? 26 : 30}
        />
        <Stack gap={0} style={WORDS}>
          <Text variant={narrow ? 'tag' : 'strong'} numberOfLines={1}>
            {narrow ? person.name.split(' ')[0] : person.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {hours}
          </Text>
        </Stack>
      </Frame>
    );
  },
);

const FRAME = {
  minHeight: 46,
  padding: 4,
  gap: 5,
  flexDirection: 'row',
  alignItems: 'center',
};
const WORDS = {flexShrink: 1, maxWidth: '100%'};
