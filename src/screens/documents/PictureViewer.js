// A picture on the whole screen, with its caption and labels.
import {ScrollView} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import {useFileStanding} from '~components/documents/useFileStanding';
import {Chip, Row, showingFailure, Stack, Text} from '~components/kit';
import {titleOf} from '~domain/documents/files';
import {isSignature} from '~domain/documents/signatures';
import {PHOTO_LABEL_NAMES} from '~domain/records/documents/kind';
import {useDocumentChanges} from '~hooks/useDocuments';
import {useFileSharing} from '~hooks/useFileSharing';
import {useLayout} from '~hooks/useLayout';
import {Control, Darkness, Picture, TopBar} from './Picture';
import {useDocumentMenu} from './useDocumentMenu';

const LabelChips = ({document}) => {
  const {mark} = useDocumentChanges();
  return Object.entries(PHOTO_LABEL_NAMES).map(([value, name]) => {
    const on = document.label === value;
    return (
      <Chip
        key={value}
        role="checkbox"
        aria-checked={on}
        label={name}
        tone={on ? 'success' : 'neutral'}
        icon={on ? Check : undefined}
        onPress={() =>
          showingFailure(() => mark([document], {label: on ? null : value}))
        }
      />
    );
  });
};

const Pager = ({index, count, onStep}) => (
  <Row spread gap={4}>
    <Control
      icon={ChevronLeft}
      label="Previous"
      disabled={!index}
      onPress={() => onStep(-1)}
    />
    <Text variant="small" color="onViewer">{`${index + 1} of ${count}`}</Text>
    <Control
      icon={ChevronRight}
      label="Next"
      disabled={index === count - 1}
      onPress={() => onStep(1)}
    />
  </Row>
);

// `pictures` are those that a swipe reaches, `document` among them.
export const PictureViewer = ({document, pictures}) => {
  const navigation = useNavigation();
  const {short, wide} = useLayout();
  const {share} = useFileSharing();
  const {phrase} = useFileStanding(document);
  const index = pictures.findIndex(({id}) => id === document.id);
  const [previous, next] = [pictures[index - 1], pictures[index + 1]];
  const show = picture => picture && navigation.setParams({id: picture.id});
  const step = by => show(pictures[index + by]);
  const menu = useDocumentMenu(document, () =>
    next || previous ? show(next ?? previous) : navigation.goBack(),
  );
  const isSigned = isSignature(document);
  const words = isSigned ? document.body : document.caption;
  const facts = [
    menu.jobTitle,
    menu.expense && menu.summary,
    !menu.editable && PHOTO_LABEL_NAMES[document.label],
    document.officeOnly && 'Office only',
    phrase,
  ];
  // On its side, a phone gives the picture its height and puts the rest beside it.
  const Body = short ? Row : Stack;
  const Controls = wide && !short ? Row : Stack;

  return (
    <Darkness>
      <TopBar title={titleOf(document)} subtitle={menu.byline}>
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
      </TopBar>
      <Body grow gap={0} align="stretch">
        <Picture
          key={document.id}
          {...{document, previous, next}}
          whereabouts={phrase}
          onSwipe={step}
        />
        <Stack gap={4} style={[DETAILS, short && AT_SIDE]}>
          <ScrollView tabIndex={0} style={!short && FEW_LINES}>
            {!!words && <Text color="onViewer">{words}</Text>}
            <Text variant="caption" color="onViewer">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </ScrollView>
          <Controls gap={0} style={APART}>
            <Row wrap gap={6}>
              {menu.editable && document.kind === 'photo' && (
                <LabelChips document={document} />
              )}
              {menu.editable && !isSigned && (
                <Chip label="Caption" icon={Pencil} onPress={menu.edit} />
              )}
            </Row>
            {pictures.length > 1 && (
              <Pager index={index} count={pictures.length} onStep={step} />
            )}
          </Controls>
        </Stack>
      </Body>
      {menu.sheets}
    </Darkness>
  );
};

const DETAILS = {paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4};
const AT_SIDE = {width: 220};
const FEW_LINES = {flexGrow: 0, maxHeight: 116};
const APART = {justifyContent: 'space-between'};
