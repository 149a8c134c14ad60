// A figure with its parts beneath it. The whole card opens its rows.
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import isSame from 'fast-deep-equal';
import styled from 'styled-components/native';
import {
  Card,
  Divider,
  FittedFigure,
  IconTile,
  Row,
  Stack,
  Text,
} from '~components/kit';

export const SplitFigure = memo(
  ({list, label, icon, value, note, noteColor = 'muted', parts}) => {
    const navigation = useNavigation();
    const spoken = [
      label,
      value,
      note,
      ...parts.map(part => `${part.label} ${part.value}`),
    ];
    return (
      <Whole
        gap={0}
        padding={12}
        label={spoken.join(', ')}
        onPress={() => navigation.navigate('Figure', {name: list})}>
        <Row gap={0}>
          <Text grow variant="small" color="muted">
            {label}
          </Text>
          <Corner>
            <IconTile icon={icon} size={26} />
          </Corner>
        </Row>
        <FittedFigure>{value}</FittedFigure>
        <Text variant="caption" color={noteColor}>
          {note}
        </Text>
        {parts.length > 0 && (
          <Parts gap={2}>
            <Rule />
            {parts.map(part => (
              <Row key={part.label} spread wrap gap={2}>
                <Text variant="caption" color="muted">
                  {part.label}
                </Text>
                <Amount variant="tag">{part.value}</Amount>
              </Row>
            ))}
          </Parts>
        )}
      </Whole>
    );
  },
  isSame,
);

const Whole = styled(Card)`
  flex-grow: 1;
`;

const Corner = styled.View`
  margin: -5px -5px 0 0;
`;

const Parts = styled(Stack)`
  margin-top: 8px;
`;

const Rule = styled(Divider)`
  margin-bottom: 5px;
`;

const Amount = styled(Text)`
  flex-shrink: 1;
  margin-left: auto;
`;
