// A picture on the whole screen, with its caption and labels.
import {useState} from 'react';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {useFileStanding} from '~components/documents/useFileStanding';
import {
  Button,
  Chip,
  IconButton,
  Row,
  showingFailure,
  Stack,
  Text,
} from '~components/kit';
import {titleOf} from '~domain/files';
import {PHOTO_LABEL_NAMES} from '~domain/schemas/documents';
import {useFileSharing, useFileUri} from '~hooks/useDocuments';
import {useLayout} from '~hooks/useLayout';
import {useSave} from '~hooks/useSave';
import {paint, useLook} from '~theme';
import {updateStep} from '~utils/steps';
import {useDocumentMenu} from './useDocumentMenu';
import {ZoomStage} from './ZoomStage';

const Control = props => <IconButton color="onViewer" {...props} />;

const Picture = ({document, whereabouts, onSwipe}) => {
  const {colors} = useLook();
  const {uri, error, retry} = useFileUri(document);
  const thumbnail = useFileUri(document, 'thumb');
  const [drawn, setDrawn] = useState(false);
  const layer = {
    resizeMode: 'contain',
    fadeDuration: 0,
    style: StyleSheet.absoluteFill,
  };
  return (
    <Stack grow gap={0}>
      <ZoomStage onSwipe={onSwipe}>
        {!!thumbnail.uri && !drawn && (
          <Image aria-hidden source={{uri: thumbnail.uri}} {...layer} />
        )}
        {!!uri && (
          <Image
            accessible
            aria-label={document.caption || titleOf(document)}
            source={{uri}}
            resizeMethod="scale"
            onLoad={() => setDrawn(true)}
            {...layer}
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

// `pictures` are those that a swipe reaches, `document` among them.
export const PictureViewer = ({document, pictures}) => {
  const navigation = useNavigation();
  const save = useSave();
  const {short} = useLayout();
  const {share} = useFileSharing();
  const {phrase} = useFileStanding(document);
  const index = pictures.findIndex(({id}) => id === document.id);
  const show = picture => picture && navigation.setParams({id: picture.id});
  const step = by => show(pictures[index + by]);
  const neighbour = pictures[index + 1] ?? pictures[index - 1];
  const menu = useDocumentMenu(document, () =>
    neighbour ? show(neighbour) : navigation.goBack(),
  );
  const toggle = label =>
    showingFailure(() =>
      save(
        updateStep('documents', document.id, {
          label: document.label === label ? null : label,
        }),
      ),
    );
  const facts = [
    menu.expense && menu.summary,
    !menu.editable && PHOTO_LABEL_NAMES[document.label],
    document.officeOnly && 'Office only',
    phrase,
  ];
  const Foot = short ? Row : Stack;

  return (
    <Darkness>
      <Row gap={2} style={TOP}>
        <Control icon={X} label="Close" onPress={navigation.goBack} />
        <Stack grow gap={0}>
          <Text
            role="heading"
            variant="strong"
            color="onViewer"
            numberOfLines={1}>
            {titleOf(document)}
          </Text>
          <Text variant="caption" color="onViewer" numberOfLines={1}>
            {menu.byline}
          </Text>
        </Stack>
        <Control
          icon={Share2}
          label="Share"
          onPress={() => share([document])}
        />
        {menu.editable && (
          <Control
            icon={Ellipsis}
            label="More actions"
            onPress={menu.openMenu}
          />
        )}
      </Row>
      <Picture
        key={document.id}
        document={document}
        whereabouts={phrase}
        onSwipe={step}
      />
      <Foot gap={4} style={PADDED}>
        <Stack grow={short} gap={0}>
          {!!document.caption && (
            <Text color="onViewer" numberOfLines={short ? 1 : 4}>
              {document.caption}
            </Text>
          )}
          <Text variant="caption" color="onViewer">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Row wrap spread>
          {menu.editable && (
            <Row gap={6}>
              {document.kind === 'photo' &&
                Object.entries(PHOTO_LABEL_NAMES).map(([value, label]) => (
                  <Chip
                    key={value}
                    role="checkbox"
                    aria-checked={document.label === value}
                    label={label}
                    tone={document.label === value ? 'success' : 'neutral'}
                    icon={document.label === value ? Check : undefined}
                    onPress={() => toggle(value)}
                  />
                ))}
              <Chip label="Caption" onPress={menu.edit} />
            </Row>
          )}
        </Row>
      </Foot>
      {pictures.length > 1 && (
        <Row spread style={short ? SIDES : TOP}>
          <Control
            icon={ChevronLeft}
            label="Previous"
            disabled={!index}
            onPress={() => step(-1)}
          />
          {!short && (
            <Text
              variant="small"
              color="onViewer">{`${index + 1} of ${pictures.length}`}</Text>
          )}
          <Control
            icon={ChevronRight}
            label="Next"
            disabled={index === pictures.length - 1}
            onPress={() => step(1)}
          />
        </Row>
      )}
      {menu.sheets}
    </Darkness>
  );
};

const TOP = {padding: 4};
const PADDED = {paddingHorizontal: 16, paddingTop: 8};
const SIDES = {
  position: 'absolute',
  top: '42%',
  left: 48,
  right: 48,
  pointerEvents: 'box-none',
};

const Darkness = styled(SafeAreaView)`
  flex: 1;
  background-color: ${paint('viewer')};
`;
