// A visit on the time grid. It says as much as its height allows.
import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Icon} from '~components/kit';
import {placeInRun} from '~domain/schedule/days';
import {runText, shortTimeText, timesText} from '~domain/schedule/wording';
import {useView} from '~hooks/useRecords';
import {useBoard} from '../boardContext';
import {VisitTile} from '../VisitTile';
import {linesIn, MOST_TEXT_SCALE} from './geometry';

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

  const place = {
    top: piece.top * minuteHeight + 1,
    height: (piece.bottom - piece.top) * minuteHeight - 2,
    left: piece.lane * width + 1,
    width: width - 3,
  };

  const face = ({job, person, look, mark, icon}) => (
    <>
      <Text
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        numberOfLines={titleLines}
        style={[look.title, icon && lines === 1 && styles.besideIcon]}>
        {lines === 1 && mark && !piece.overlaps
          ? `${mark}: ${job.title}`
          : job.title}
      </Text>
      {!slim && lines > titleLines && (
        <Text
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          numberOfLines={lines - titleLines}
          style={[look.facts, icon && styles.besideIcon]}>
          {[mark, when, run, job.address, visit.notes]
            .filter(Boolean)
            .slice(0, lines - titleLines)
            .join('\n')}
        </Text>
      )}
      {icon && (
        <View style={styles.corner}>
          <Icon icon={icon} size={12} color={person.colors.text} />
        </View>
      )}
      {editable && !piece.runsOn && <Handle style={look.handle} />}
    </>
  );

  return (
    <VisitTile piece={piece} style={[styles.block, slim && styles.slim, place]}>
      {face}
    </VisitTile>
  );
});

const Handle = memo(View);

const styles = StyleSheet.create({
  block: {position: 'absolute'},
  slim: {paddingLeft: 1, paddingRight: 0},
  besideIcon: {marginRight: 12},
  corner: {position: 'absolute', right: 3, bottom: 7},
});
