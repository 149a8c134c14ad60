// Everything that has stalled, each with the button that fixes it. Gone when there is nothing.
import {memo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import isSame from 'fast-deep-equal';
import styled from 'styled-components/native';
import {Row, Text, TitledCard, Touch} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout, useTextRoom} from '~hooks/useLayout';
import {paint} from '~theme';
import {FixButton} from '../FixButton';
import {useAttention} from '../attention/useAttention';

// On a phone the card must leave room for the day's schedule.
const SHOWN_ON_PHONE = 3;
const SHOWN_IF_WIDE = 6;

const Item = memo(({title, detail, opens, fix, readOnly}) => {
  const navigation = useNavigation();
  const room = useTextRoom(150);
  return (
    <Ruled wrap>
      <Words style={room} onPress={() => navigation.navigate(...opens)}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      </Words>
      {!readOnly && <FixButton fix={fix} />}
    </Ruled>
  );
}, isSame);

export const AttentionCard = () => {
  const {readOnly} = useAccount();
  const {wide} = useLayout();
  const items = useAttention();
  const [unfolded, setUnfolded] = useState(false);
  if (!items.length) {
    return null;
  }
  const kept = Math.max(
    wide ? SHOWN_IF_WIDE : SHOWN_ON_PHONE,
    items.filter(item => item.tier === 'now').length + 1,
  );
  const link = items.length > kept && {
    label: unfolded ? 'Fewer' : `${items.length - kept} more`,
    onPress: () => setUnfolded(!unfolded),
  };

  return (
    <TitledCard title="Needs attention" edge="accent" gap={6} link={link}>
      {items
        .slice(0, unfolded ? undefined : kept)
        .map(({key, title, detail, opens, fix}) => (
          <Item key={key} {...{title, detail, opens, fix, readOnly}} />
        ))}
    </TitledCard>
  );
};

const Ruled = styled(Row)`
  padding-top: 6px;
  border-top-width: 1px;
  border-top-color: ${paint('border')};
`;

const Words = styled(Touch)`
  min-height: 44px;
  justify-content: center;
`;
