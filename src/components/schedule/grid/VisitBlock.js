// A visit on the time grid. It says as much as its height allows.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '~components/kit';
import {placeInRun} from '~domain/schedule/days';
import {runText, shortTimeText, timesText} from '~domain/schedule/wording';
import {useView} from '~hooks/useRecords';
import {useBoard} from '../boardContext';
import {VisitTile} from '../VisitTile';
import {frameOf, linesIn, MOST_TEXT_SCALE} from './geometry';

const ROOMY = 150;
const SLIM = 70;

export const VisitBlock = memo(({piece, minuteHeight, columnWidth}) => {
  const {visit} = piece;
  const {zone, editable} = useBoard();
  const run = useView(({tables}) => {
    const place = placeInRun(
      visit,
      tables.visits.by('jobId', visit.jobId),
      zone,
    );
    return place && runText(place);
  });
  const lines = linesIn((piece.bottom - piece.top) * minuteHeight);
  const width = columnWidth / piece.lanes;
  const slim = width < SLIM;
  const titleLines = Math.max(
    1,
    Math.min(lines - 1, slim ? 4 : 2, width < ROOMY ? 4 : lines - 2),
  );
  const when = width < ROOMY ? shortTimeText(piece) : timesText(visit, zone);

  const face = ({job, person: {colors}, mark, icon}) => {
    const text = {color: colors.text, maxFontSizeMultiplier: MOST_TEXT_SCALE};
    const facts = [mark, when, run, job.address, visit.notes]
      .filter(Boolean)
      .slice(0, slim ? 0 : lines - titleLines);
    const besideIcon = line => icon && line === lines && styles.besideIcon;
    return (
      <>
        <Text
          {...text}
          variant="tag"
          numberOfLines={titleLines}
          style={besideIcon(1)}>
          {job.title}
        </Text>
        {facts.map((fact, index) => (
          <Text
            key={index}
            {...text}
            variant="caption"
            numberOfLines={1}
            style={besideIcon(titleLines + index + 1)}>
            {fact}
          </Text>
        ))}
        {icon && (
          <View style={styles.corner}>
            <Icon icon={icon} size={12} color={colors.text} />
          </View>
        )}
        {editable && !piece.runsOn && (
          <View style={[styles.handle, {backgroundColor: colors.solid}]} />
        )}
      </>
    );
  };

  return (
    <View style={[frameOf(piece, minuteHeight), styles.frame]}>
      <VisitTile piece={piece} style={[styles.fill, slim && styles.slim]}>
        {face}
      </VisitTile>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {padding: 1},
  fill: {flex: 1},
  slim: {paddingLeft: 1, paddingRight: 0},
  besideIcon: {marginRight: 14},
  corner: {position: 'absolute', right: 4, bottom: 7},
  handle: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: 18,
    height: 3,
    borderRadius: 2,
    opacity: 0.45,
  },
});
