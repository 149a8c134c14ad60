// Small things that label a row or a card: pills, icon tiles, avatars and progress.
import {memo} from 'react';
import {Text as PlainText, StyleSheet, View} from 'react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import styled from 'styled-components/native';
import {paint, personColors, sharedStyle, useLook} from '~theme';
import {Icon, Text} from './Text';

export const Pill = memo(({label, tone = 'neutral', icon, style}) => {
  const {tint, text} = useLook().tones[tone];
  return (
    <View style={[styles.capsule, {backgroundColor: tint}, style]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </View>
  );
});

export const UnsentPill = memo(() => (
  <Pill label="Unsent" tone="warning" icon={CloudUpload} />
));

export const IconTile = memo(({icon, tone, size = 44, round}) => {
  const {tones, colors} = useLook();
  const {tint, text} = tones[tone] ?? {tint: colors.tile, text: colors.text};
  return (
    <View
      style={{
        ...CENTRED,
        width: size,
        height: size,
        borderRadius: size / (round ? 2 : 4),
        backgroundColor: tint,
      }}>
      <Icon
        icon={icon}
        size={Math.max(16, Math.round(size * 0.45))}
        color={text}
      />
    </View>
  );
});

export const initialsOf = name => {
  const letters = (name ?? '')
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};

// It is `unspoken` beside the name itself.
export const Avatar = memo(({name, colorKey = name, size = 32, unspoken}) => {
  const look = useLook();
  const face = size < 40 ? look.type.tag : look.type.subheading;
  const {solid} = personColors(look, colorKey);
  return (
    <PlainText
      role="img"
      aria-label={name}
      aria-hidden={unspoken}
      allowFontScaling={false}
      style={disc(size, face, look.colors.onPerson, solid)}>
      {initialsOf(name)}
    </PlainText>
  );
});

export const ProgressBar = ({value, label, color = 'primary', height = 4}) => {
  const {colors} = useLook();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <Track
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <View
        style={{
          height,
          width: `${percent}%`,
          backgroundColor: colors[color] ?? color,
        }}
      />
    </Track>
  );
};

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: 14,
  },
});

const disc = sharedStyle((size, face, color, backgroundColor) => ({
  ...face,
  color,
  backgroundColor,
  flexShrink: 0,
  width: size,
  height: size,
  borderRadius: size / 2,
  overflow: 'hidden',
  paddingTop: (size - face.lineHeight) / 2,
  textAlign: 'center',
}));

const CENTRED = {alignItems: 'center', justifyContent: 'center'};

const Track = styled.View`
  overflow: hidden;
  border-radius: 5px;
  background-color: ${paint('tile')};
`;
