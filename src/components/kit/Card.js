// Cards: plain, titled, and the dashboard's figure.
import {View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {steadyButton} from '~hooks/useSteady';
import {sharedStyle, useLook} from '~theme';
import {FittedFigure} from './FittedFigure';
import {IconTile} from './marks';
import {Row, Touch} from './layout';
import {Icon, Text} from './Text';

export const Card = ({
  onPress,
  label,
  selected,
  edge,
  fill = 'card',
  gap = 8,
  padding = 14,
  grow,
  style,
  ...rest
}) => {
  const {colors, shadows} = useLook();
  const surface = [
    face(
      gap,
      padding,
      colors[fill],
      selected ? `0px 0px 0px 2px ${colors.primary}` : shadows.card,
    ),
    edge && {borderLeftWidth: 4, borderLeftColor: colors[edge] ?? edge},
    grow && {flex: 1, minWidth: 0},
    style,
  ];
  return onPress ? (
    <Touch
      label={label}
      aria-current={selected || undefined}
      onPress={onPress}
      style={surface}
      {...rest}
    />
  ) : (
    <View
      role={label && 'group'}
      aria-label={label}
      style={surface}
      {...rest}
    />
  );
};

const CornerLink = steadyButton(({label, onPress}) => (
  <Corner label={label} onPress={() => onPress()}>
    <Text variant="small" color="muted">
      {label}
    </Text>
    <Icon icon={ChevronRight} size={14} color="muted" />
  </Corner>
));

export const TitledCard = ({title, link, right, children, ...rest}) => (
  <Card label={title} {...rest}>
    <Row>
      <Text grow role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
      {right}
      {link && <CornerLink label={link.label} onPress={link.onPress} />}
    </Row>
    {children}
  </Card>
);

// A figure that has not loaded shows a dash, never 0.
export const FigureCard = ({
  label,
  value,
  note,
  noteColor = 'muted',
  valueColor,
  icon,
  ...rest
}) => (
  <Card
    grow
    gap={0}
    label={[label, value, note].filter(part => part === 0 || part).join(', ')}
    {...rest}>
    <Row gap={0}>
      <Text grow variant="small" color="muted">
        {label}
      </Text>
      {icon && (
        <CornerIcon>
          <IconTile icon={icon} size={28} />
        </CornerIcon>
      )}
    </Row>
    <FittedFigure color={valueColor}>{value ?? '–'}</FittedFigure>
    {!!note && (
      <Text variant="small" color={noteColor}>
        {note}
      </Text>
    )}
  </Card>
);

const face = sharedStyle((gap, padding, backgroundColor, boxShadow) => ({
  gap,
  padding,
  backgroundColor,
  boxShadow,
  borderRadius: 12,
}));

const Corner = styled(Touch)`
  min-height: 44px;
  min-width: 44px;
  margin: -10px 0;
  flex-direction: row;
  align-items: center;
  justify-content: flex-end;
  gap: 2px;
`;

const CornerIcon = styled.View`
  margin: -8px -8px 2px 0;
  align-self: flex-start;
`;
