// The parts of a picture on the whole screen: its ground, its top bar, and the picture.
import {useState} from 'react';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {Button, IconButton, Row, Stack, Text} from '~components/kit';
import {titleOf} from '~domain/documents/files';
import {useFileUri} from '~hooks/useDocuments';
import {paint, useLook} from '~theme';
import {ZoomStage} from './ZoomStage';

export const Control = props => <IconButton color="onViewer" {...props} />;

export const TopBar = ({title, subtitle, children}) => (
  <Row gap={2} style={TOP}>
    <Control icon={X} label="Close" onPress={useNavigation().goBack} />
    <Stack grow gap={0}>
      <Text role="heading" variant="strong" color="onViewer" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="onViewer" numberOfLines={1}>
        {subtitle}
      </Text>
    </Stack>
    {children}
  </Row>
);

// It waits just off the screen, so that a swipe draws it in.
const Neighbour = ({document, left}) => {
  const {uri} = useFileUri(document, 'thumb');
  return (
    !!uri && (
      <Image aria-hidden source={{uri}} {...LAYER} style={[BESIDE, {left}]} />
    )
  );
};

export const Picture = ({document, previous, next, whereabouts, onSwipe}) => {
  const {colors} = useLook();
  const {uri, error, retry} = useFileUri(document);
  const thumbnail = useFileUri(document, 'thumb');
  const [drawn, setDrawn] = useState(false);
  const [undrawable, setUndrawable] = useState(null);
  return (
    <Stack grow gap={0}>
      <ZoomStage onSwipe={onSwipe}>
        {previous && <Neighbour document={previous} left="-104%" />}
        {next && <Neighbour document={next} left="104%" />}
        {!!thumbnail.uri && !drawn && (
          <Image aria-hidden source={{uri: thumbnail.uri}} {...LAYER} />
        )}
        {!!uri && (
          <Image
            accessible
            aria-label={document.caption || titleOf(document)}
            source={{uri}}
            resizeMethod="scale"
            onLoad={() => setDrawn(true)}
            onError={() => setUndrawable(uri)}
            {...LAYER}
          />
        )}
        {!uri && !error && (
          <ActivityIndicator
            aria-label="Loading"
            color={colors.onViewer}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ZoomStage>
      {!!uri && undrawable === uri && (
        <Text role="alert" variant="small" color="onViewer" style={PADDED}>
          This picture is damaged, so it cannot be shown. It can still be
          shared.
        </Text>
      )}
      {error && (
        <Row style={PADDED}>
          <Text grow role="alert" variant="small" color="onViewer">
            {document.storageKey
              ? `The full picture is not on this phone. ${error.message}`
              : `${whereabouts}. It shows here once it is uploaded.`}
          </Text>
          {!!document.storageKey && (
            <Button variant="outline" label="Retry" onPress={retry} />
          )}
        </Row>
      )}
    </Stack>
  );
};

const LAYER = {
  resizeMode: 'contain',
  fadeDuration: 0,
  style: StyleSheet.absoluteFill,
};
const BESIDE = {position: 'absolute', width: '100%', height: '100%'};
const TOP = {padding: 4};
const PADDED = {paddingHorizontal: 16, paddingTop: 8};

export const Darkness = styled(SafeAreaView)`
  flex: 1;
  background-color: ${paint('viewer')};
`;
