// Everything that has stalled, each with the button that fixes it. Gone when there is nothing.
import {Fragment, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {Divider, Row, Text, TitledCard, Touch} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {FixButton} from '../FixButton';
import {useAttention} from '../attention/useAttention';

export const AttentionCard = () => {
  const navigation = useNavigation();
  const {readOnly} = useAccount();
  const {wide, fontScale} = useLayout();
  const items = useAttention();
  const [unfolded, setUnfolded] = useState(false);
  if (!items.length) {
    return null;
  }
  // In one column the card must leave room for the day's schedule.
  const kept = items.filter(item => item.tier === 'now').length + 1;
  const folds = !wide && items.length > kept + 1;
  const link = folds && {
    label: unfolded ? 'Fewer' : `${items.length - kept} more`,
    onPress: () => setUnfolded(!unfolded),
  };

  return (
    <TitledCard title="Needs attention" edge="accent" link={link}>
      {items
        .slice(0, folds && !unfolded ? kept : undefined)
        .map(({key, title, detail, opens, fix}) => (
          <Fragment key={key}>
            <Divider />
            <Row wrap>
              <Words
                style={{flexBasis: 150 * fontScale}}
                onPress={() => navigation.navigate(...opens)}>
                <Text variant="strong">{title}</Text>
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              </Words>
              {!readOnly && <FixButton fix={fix} />}
            </Row>
          </Fragment>
        ))}
    </TitledCard>
  );
};

const Words = styled(Touch)`
  flex-grow: 1;
  flex-shrink: 1;
  min-height: 44px;
  justify-content: center;
`;
