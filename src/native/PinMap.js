// A map with one pin. With `onMove`, a tap or a drag places the pin.
import {Platform, StyleSheet, View} from 'react-native';
import Config from 'react-native-config';
import MapView, {Marker} from 'react-native-maps';

// iOS uses Apple's maps. Google's need a key, and fail without one.
export const canShowMap = () =>
  Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);

const STREET = {latitudeDelta: 0.005, longitudeDelta: 0.005};
const TOWN = {latitudeDelta: 0.2, longitudeDelta: 0.2};

export const PinMap = ({pin, centre, height, onMove}) => {
  const movable = Boolean(onMove);
  const place = movable
    ? ({nativeEvent}) => onMove(nativeEvent.coordinate)
    : undefined;
  // The zoom goes by the centre alone, so that placing a pin never moves the map.
  const region = centre && {
    latitude: centre.latitude,
    longitude: centre.longitude,
    ...(centre.roughly ? TOWN : STREET),
  };
  return (
    <View style={[FRAME, {height}]}>
      <MapView
        aria-label="Map of the job"
        style={StyleSheet.absoluteFill}
        region={region}
        scrollEnabled={movable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={place}
        onPoiClick={place}>
        {pin && (
          <Marker coordinate={pin} draggable={movable} onDragEnd={place} />
        )}
      </MapView>
    </View>
  );
};

const FRAME = {overflow: 'hidden', borderRadius: 10};
