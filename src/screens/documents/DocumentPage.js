// One document: a picture in the viewer, and a note or a file on a page.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {Thumbnail} from '~components/documents/Thumbnail';
import {useFileStanding} from '~components/documents/useFileStanding';
import {
  Button,
  Card,
  HeaderButton,
  Page,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '~components/kit';
import {isPicture, titleOf} from '~domain/files';
import {useDocumentsOf, useFileSharing} from '~hooks/useDocuments';
import {narrowed} from './documentList';
import {Found} from './Found';
import {PictureViewer} from './PictureViewer';
import {useDocumentMenu} from './useDocumentMenu';

const PlainDocument = ({document}) => {
  const navigation = useNavigation();
  const {share, open} = useFileSharing();
  const {pill, phrase, progress, elsewhere} = useFileStanding(document);
  const menu = useDocumentMenu(document, navigation.goBack);
  const isNote = document.kind === 'note';
  return (
    <Page
      maxWidth={640}
      title={titleOf(document)}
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
  const pictures = useMemo(
    () => narrowed(documents, filter, query).filter(isPicture),
    [documents, filter, query],
  );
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
