// Cards: plain, titled, and the dashboard's figure.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTextRoom} from '~hooks/useLayout';
import {useSteady} from '~hooks/useSteady';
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

const Heading = memo(({title, right, linkLabel, onLink}) => (
  <View style={styles.heading}>
    <Text
      style={useTextRoom(90)}
      role="heading"
      aria-level={2}
      variant="subheading">
      {title}
    </Text>
    {right}
    {!!linkLabel && (
      <Touch label={linkLabel} onPress={() => onLink()} style={styles.link}>
        <Text variant="small" color="muted">
          {linkLabel}
        </Text>
        <Icon icon={ChevronRight} size={14} color="muted" />
      </Touch>
    )}
  </View>
));

export const TitledCard = ({title, link, right, children, ...rest}) => (
  <Card label={title} {...rest}>
    <Heading
      {...{title, right}}
      linkLabel={link?.label}
      onLink={useSteady(link?.onPress)}
    />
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
        <View style={styles.cornerIcon}>
          <IconTile icon={icon} size={28} />
        </View>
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

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  link: {
    minHeight: 44,
    minWidth: 44,
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  cornerIcon: {
    marginTop: -8,
    marginRight: -8,
    marginBottom: 2,
    alignSelf: 'flex-start',
  },
});
