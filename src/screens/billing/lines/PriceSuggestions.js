// Items of the price list that fit what is being typed, or the most used ones until then.
import {useMemo, useState} from 'react';
import styled from 'styled-components/native';
import {Button, PickerPanel, Text, Touch} from '~components/kit';
import {
  itemsMatching,
  lineOfItem,
  mostUsedFirst,
} from '~domain/billing/priceList';
import {useMoney} from '~hooks/useMoney';
import {useReadTables, useTable} from '~hooks/useRecords';
import {paint} from '~theme';

const SHOWN = 4;

export const PriceSuggestions = ({typed, onChoose}) => {
  const money = useMoney();
  const table = useTable('priceItems');
  const readTables = useReadTables();
  const [browsing, setBrowsing] = useState(false);
  const items = useMemo(
    () => mostUsedFirst(table.all, readTables().invoices.all),
    [table, readTables],
  );
  const found = itemsMatching(items, typed);
  const priceOf = item => money(item.unitPrice, {places: 4});
  if (!found.length) {
    return null;
  }
  return (
    <Box role="group" aria-label="From the price list">
      {found.slice(0, SHOWN).map(item => (
        <Suggestion
          key={item.id}
          label={`${item.name}, ${priceOf(item)}`}
          onPress={() => onChoose(lineOfItem(item))}>
          <Text grow variant="medium" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="label">{priceOf(item)}</Text>
        </Suggestion>
      ))}
      {found.length > SHOWN && (
        <Button
          variant="link"
          label="The whole price list"
          onPress={() => setBrowsing(true)}
        />
      )}
      {browsing && (
        <PickerPanel
          title="Price list"
          options={items.map(item => ({
            value: item.id,
            label: item.name,
            detail: priceOf(item),
            keywords: item.description,
          }))}
          onChange={id => onChoose(lineOfItem(table.get(id)))}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Box>
  );
};

const Box = styled.View`
  border-radius: 10px;
  background-color: ${paint('band')};
`;

const Suggestion = styled(Touch)`
  min-height: 44px;
  padding: 8px 12px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;
