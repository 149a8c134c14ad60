// One document: a picture in the viewer, and a note or a file on a page.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {Thumbnail} from '~components/documents/Thumbnail';
import {useFileStanding} from '~components/documents/useFileStanding';
import {
  Button,
  Card,
  Fact,
  HeaderButton,
  Page,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '~components/kit';
import {Found} from '~components/records/Found';
import {isPicture, titleOf} from '~domain/documents/files';
import {useDocumentsOf} from '~hooks/useDocuments';
import {useFileSharing} from '~hooks/useFileSharing';
import {PictureViewer} from './PictureViewer';
import {useDocumentMenu} from './useDocumentMenu';
import {useNarrowed} from './useNarrowed';

const PlainDocument = ({document}) => {
  const navigation = useNavigation();
  const {share, open} = useFileSharing();
  const {pill, phrase, progress, elsewhere} = useFileStanding(document);
  const menu = useDocumentMenu(document, navigation.goBack);
  const isNote = document.kind === 'note';
  return (
    <Page
      maxWidth={640}
      title={titleOf(isNote ? document : {kind: document.kind})}
      subtitle={menu.byline}
      actions={
        menu.editable && (
          <HeaderButton
            icon={Ellipsis}
            label="More actions"
            onPress={menu.openMenu}
          />
        )
      }
      footer={
        !elsewhere && (
          <Row align="stretch">
            <Button
              grow={1}
              variant="outline"
              label="Share"
              onPress={() => share([document])}
            />
            {!isNote && (
              <Button grow={2} label="Open" onPress={() => open(document)} />
            )}
            {isNote && menu.editable && (
              <Button grow={2} label="Edit" onPress={menu.edit} />
            )}
          </Row>
        )
      }>
      <Card>
        {isNote ? (
          <Text selectable variant="input">
            {document.body}
          </Text>
        ) : (
          <Row gap={12}>
            <Thumbnail document={document} size={64} />
            <Stack grow gap={0}>
              <Text variant="strong">{titleOf(document)}</Text>
              <Text variant="small" color="muted">
                {menu.summary} · {phrase}
              </Text>
            </Stack>
          </Row>
        )}
        {progress !== undefined && (
          <ProgressBar value={progress} label="Upload" />
        )}
        {!!document.caption && <Text selectable>{document.caption}</Text>}
        <Fact icon={Briefcase}>{menu.jobTitle}</Fact>
        {(pill || document.officeOnly) && (
          <Row wrap>
            {pill && <Pill {...pill} />}
            {document.officeOnly && <Pill label="Office only" />}
          </Row>
        )}
      </Card>
      {menu.sheets}
    </Page>
  );
};

export const DocumentPage = ({route: {params}}) => {
  const {id, filter, query} = params;
  const documents = useDocumentsOf(params);
  const shown = useNarrowed(documents, filter, query);
  const pictures = useMemo(() => {
    // Labelling a picture can take it out of the filter. It keeps its place until the next swipe.
    const matching = new Set(shown);
    return documents.filter(
      each => isPicture(each) && (matching.has(each) || each.id === id),
    );
  }, [documents, shown, id]);
  return (
    <Found kind="documents" id={id}>
      {document =>
        isPicture(document) ? (
          <PictureViewer
            document={document}
            pictures={pictures.includes(document) ? pictures : [document]}
          />
        ) : (
          <PlainDocument document={document} />
        )
      }
    </Found>
  );
};
