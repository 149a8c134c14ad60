// Visits by time, for the office's schedule card and a technician's rest of the day.
import {Fragment} from 'react';
import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {Divider, Stack, Text, Touch} from '~components/kit';
import {isOver} from '~domain/attendance';
import {startText} from '~domain/schedule/wording';
import {useLayout} from '~hooks/useLayout';
import {useBusiness} from '~hooks/useRecords';
import {STANDINGS} from './standings';

export const StopRows = ({stops, nameOf, renderRight, onOpen}) => {
  const navigation = useNavigation();
  const {timeZone} = useBusiness();
  const stacked = useLayout().fontScale > 1.3;

  return stops.map(stop => {
    const {visit, job, continues} = stop;
    const {named, color, ...plain} = STANDINGS[stop.standing] ?? {};
    const word = named && nameOf ? `${nameOf(visit)} ${named}` : plain.word;
    const [time, half] = continues
      ? ['Earlier']
      : startText(visit.startAt, timeZone).split(' ');
    const open = () => {
      onOpen?.(visit);
      navigation.navigate('Job', {id: job.id});
    };
    return (
      <Fragment key={visit.id}>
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
              color={isOver(stop) ? 'muted' : 'text'}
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
          {renderRight(visit)}
        </Line>
      </Fragment>
    );
  });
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
