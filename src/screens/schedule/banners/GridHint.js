// What to do on an empty day, and until it has been done once, how to pick a visit up.
import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pill, Text} from '~components/kit';
import {useLayout} from '~hooks/useLayout';
import {usePreference} from '~hooks/usePreference';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {useDragState} from '../drag/dragContext';

export const GridHint = memo(({empty}) => {
  const {editable} = useBoard();
  const backgroundColor = useLook().colors.band;
  const {short} = useLayout();
  const [hasHeld, setHasHeld] = usePreference('hasHeldVisit', false);
  const holding = useDragState(({item}) => Boolean(item?.visit));
  useEffect(() => {
    if (holding && !hasHeld) {
      setHasHeld(true);
    }
  }, [holding, hasHeld, setHasHeld]);

  if (empty) {
    return (
      <View pointerEvents="none" style={styles.over}>
        <Pill
          label={editable ? 'Tap a time to book a visit' : 'Nothing booked'}
        />
      </View>
    );
  }
  return (
    editable &&
    !hasHeld &&
    !short && (
      <Text
        variant="caption"
        align="center"
        style={[styles.under, {backgroundColor}]}>
        Hold a visit to move or change it.
      </Text>
    )
  );
});

const styles = StyleSheet.create({
  over: {position: 'absolute', bottom: 16, alignSelf: 'center'},
  under: {padding: 3},
});
