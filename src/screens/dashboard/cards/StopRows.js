// Visits by time, for the office's schedule card and a technician's rest of the day.
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {Avatar, Divider, Pill, Stack, Text, Touch} from '~components/kit';
import {startText} from '~domain/schedule/wording';
import {isOver} from '~domain/time/attendance';
import {useLayout} from '~hooks/useLayout';
import {useBusiness} from '~hooks/useRecords';
import {useSteady} from '~hooks/useSteady';
import {STANDINGS} from './standings';

const StopRow = memo(
  ({visit, job, continues, standing, person, name, mark, onOpen}) => {
    const navigation = useNavigation();
    const {timeZone} = useBusiness();
    const stacked = useLayout().largeText;
    const {named, color, ...plain} = STANDINGS[standing] ?? {};
    const word = named && name ? `${name} ${named}` : plain.word;
    const [time, half] = continues
      ? ['Earlier']
      : startText(visit.startAt, timeZone).split(' ');
    const open = () => {
      onOpen(visit);
      navigation.navigate('Job', {id: job.id});
    };
    return (
      <>
        <Divider />
        <Line onPress={open}>
          {!stacked && (
            <When>
              <Text variant="strong">{time}</Text>
              {!!half && (
                <Text variant="caption" color="muted">
                  {half}
                </Text>
              )}
            </When>
          )}
          <Stack grow gap={0}>
            {stacked && (
              <Text variant="label">
                {time} {half}
              </Text>
            )}
            <Text
              variant="strong"
              color={isOver({standing}) ? 'muted' : 'text'}
              numberOfLines={stacked ? undefined : 2}>
              {job.title}
            </Text>
            {!!(word || job.address) && (
              <Text
                variant="small"
                color="muted"
                numberOfLines={stacked ? undefined : 1}>
                {!!word && (
                  <Text variant="label" color={color}>
                    {word}
                  </Text>
                )}
                {!!(word && job.address) && ' · '}
                {job.address}
              </Text>
            )}
          </Stack>
          {person && (
            <Avatar name={person.name} colorKey={person.colorKey} size={30} />
          )}
          {mark && <Pill label={mark} tone="warning" />}
        </Line>
      </>
    );
  },
);

// `personOf`, `nameOf` and `markOf` each take a visit, and may be left out.
export const StopRows = ({stops, personOf, nameOf, markOf, onOpen}) => {
  const open = useSteady(onOpen);
  return stops.map(stop => (
    <StopRow
      key={stop.visit.id}
      {...stop}
      person={personOf?.(stop.visit)}
      name={nameOf && nameOf(stop.visit)}
      mark={markOf?.(stop.visit)}
      onOpen={open}
    />
  ));
};

const Line = styled(Touch)`
  min-height: 44px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

const When = styled.View`
  min-width: 48px;
`;
