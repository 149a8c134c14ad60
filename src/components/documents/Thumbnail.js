// A picture's thumbnail, or an icon for what has none.
import {Image, StyleSheet} from 'react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Receipt from 'lucide-react-native/icons/receipt';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import styled from 'styled-components/native';
import {Icon, Text} from '~components/kit';
import {isPicture} from '~domain/documents/files';
import {useFileUri} from '~hooks/useDocuments';
import {paint} from '~theme';

const KIND_ICONS = {
  photo: ImageIcon,
  receipt: Receipt,
  file: FileText,
  note: StickyNote,
};

const Drawn = ({document}) => {
  const {uri} = useFileUri(document, 'thumb');
  return (
    !!uri && (
      <Image
        key={uri}
        aria-hidden
        source={{uri}}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
    )
  );
};

// With no `size` it is a square as wide as its place. `words` stand in for a picture.
export const Thumbnail = ({document, size, words, color = 'muted'}) => (
  <Frame style={{width: size ?? '100%'}}>
    <Icon icon={KIND_ICONS[document.kind]} size={22} color={color} />
    {!!words && (
      <Text
        variant="caption"
        color={color}
        align="center"
        numberOfLines={3}
        style={WORDS}>
        {words}
      </Text>
    )}
    {isPicture(document) && <Drawn document={document} />}
  </Frame>
);

const WORDS = {paddingHorizontal: 6};

const Frame = styled.View`
  align-items: center;
  justify-content: center;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 10px;
  background-color: ${paint('tile')};
`;
