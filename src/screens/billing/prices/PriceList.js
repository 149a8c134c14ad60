// What the business sells, at its usual prices.
import {useDeferredValue, useMemo, useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import {
  BlankState,
  Card,
  HeaderButton,
  List,
  Page,
  Pill,
  Row,
  SearchBox,
  Stack,
  Text,
  UnsentPill,
} from '~components/kit';
import {inNameOrder, itemsMatching} from '~domain/billing/priceList';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent, useTable} from '~hooks/useRecords';
import {useRefresh} from '~hooks/useSyncStatus';
import {countOf} from '~utils/countOf';
import {PriceItemSheet} from './PriceItemSheet';

const PriceCard = ({item, onPress}) => {
  const money = useMoney();
  const isUnsent = useIsUnsent(item.id);
  return (
    <Card padding={12} onPress={onPress}>
      <Row gap={12} align="flex-start">
        <Stack grow gap={0}>
          <Text variant="strong">{item.name}</Text>
          {!!item.description && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {item.description}
            </Text>
          )}
        </Stack>
        <Stack gap={2} align="flex-end">
          <Text variant="strong">{money(item.unitPrice, {places: 4})}</Text>
          {!item.taxable && <Pill label="Not taxed" />}
          {isUnsent && <UnsentPill />}
        </Stack>
      </Row>
    </Card>
  );
};

export const PriceList = () => {
  const editable = useAccount().canChange('billing');
  const refresh = useRefresh();
  const {all} = useTable('priceItems');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  // The item in the sheet. A new one has no id.
  const [editing, setEditing] = useState(null);
  const items = useMemo(() => inNameOrder(all), [all]);
  const add = editable && {
    label: 'Add an item',
    onPress: () => setEditing({name: query}),
  };

  return (
    <Page
      scroll={false}
      title="Price list"
      subtitle={countOf(all.length, 'item')}
      actions={
        add && (
          <HeaderButton
            main
            icon={Plus}
            label="New item"
            onPress={add.onPress}
          />
        )
      }
      toolbar={
        all.length > 0 && (
          <SearchBox
            label="Search the price list"
            value={typed}
            onChange={setTyped}
          />
        )
      }>
      <List
        data={itemsMatching(items, query)}
        gap={8}
        onRefresh={refresh}
        renderRow={item => (
          <PriceCard
            item={item}
            onPress={editable ? () => setEditing(item) : undefined}
          />
        )}
        empty={
          <BlankState
            icon={Tags}
            title={!all.length && 'No prices yet'}
            message={
              all.length
                ? `Nothing matches “${query}”.`
                : 'Save what you often sell, and it is one tap on a quote or an invoice.'
            }
            action={add}
          />
        }
      />
      {editing && (
        <PriceItemSheet item={editing} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
};
