// Small things that label a row or a card: pills, icon tiles, avatars and progress.
import {memo} from 'react';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import styled from 'styled-components/native';
import {paint, personColors, useLook} from '~theme';
import {Icon, Text} from './Text';

export const Pill = memo(({label, tone = 'neutral', icon, style}) => {
  const {tint, text} = useLook().tones[tone];
  return (
    <Capsule style={[{backgroundColor: tint}, style]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </Capsule>
  );
});

export const UnsentPill = () => (
  <Pill label="Unsent" tone="warning" icon={CloudUpload} />
);

export const IconTile = memo(({icon, tone, size = 44, round}) => {
  const {tones, colors} = useLook();
  const {tint, text} = tones[tone] ?? {tint: colors.tile, text: colors.text};
  return (
    <Centred
      style={{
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
    </Centred>
  );
});

export const initialsOf = name => {
  const letters = (name ?? '')
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};

export const Avatar = memo(({name, colorKey = name, size = 32}) => {
  const {solid} = personColors(useLook(), colorKey);
  return (
    <Centred
      role="img"
      aria-label={name}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: solid,
      }}>
      <Text
        variant={size < 40 ? 'tag' : 'subheading'}
        color="onPerson"
        allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Centred>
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
      <Centred
        style={{
          height,
          width: `${percent}%`,
          backgroundColor: colors[color] ?? color,
        }}
      />
    </Track>
  );
};

const Capsule = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 14px;
`;

const Centred = styled.View`
  align-items: center;
  justify-content: center;
`;

const Track = styled.View`
  overflow: hidden;
  border-radius: 5px;
  background-color: ${paint('tile')};
`;
