// react-native-maps, as host elements whose props a test can read.
export const Marker = 'MapMarker';

export default 'MapView';
