// A sheet that picks one or several options from a list of any length.
import {useMemo, useState} from 'react';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {matchesQuery, readQuery, searchableText} from '~domain/search/search';
import {Button} from './Button';
import {SearchBox} from './filters';
import {Stack} from './layout';
import {List} from './List';
import {ListRow} from './rows';
import {afterClosing, Sheet} from './Sheet';
import {BlankState} from './states';
import {Icon} from './Text';

const SHORT_LIST = 8;

const useMatches = (options, query) => {
  const searching = query.trim() !== '';
  const texts = useMemo(
    () =>
      searching &&
      options.map(({label, detail, keywords}) =>
        searchableText([label, detail, keywords]),
      ),
    [options, searching],
  );
  const readings = readQuery(query);
  return searching
    ? options.filter((_, index) => matchesQuery(readings, texts[index]))
    : options;
};

export const PickerPanel = ({
  title,
  options,
  value,
  onChange,
  onClose,
  multiple,
  addNew,
}) => {
  const [query, setQuery] = useState('');
  const matches = useMatches(options, query);
  const chosen = multiple ? (value ?? []) : [value];
  const searchable = Boolean(addNew) || options.length > SHORT_LIST;

  const pick = picked => {
    if (multiple) {
      onChange(
        chosen.includes(picked)
          ? chosen.filter(other => other !== picked)
          : [...chosen, picked],
      );
    } else {
      onClose();
      onChange(picked);
    }
  };

  const add = () => {
    onClose();
    afterClosing(() => addNew.onPress(query.trim()));
  };

  const renderRow = option => {
    const checked = chosen.includes(option.value);
    return (
      <ListRow
        key={searchable ? undefined : String(option.value)}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={checked}
        title={option.label}
        subtitle={option.detail}
        left={option.left}
        right={checked && <Icon icon={Check} />}
        chevron={false}
        onPress={() => pick(option.value)}
      />
    );
  };
  const empty = (
    <BlankState
      message={
        query
          ? `Nothing matches “${query}”.`
          : 'There is nothing to choose yet.'
      }
    />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={!searchable}
      footer={multiple && <Button label="Done" onPress={onClose} />}>
      {searchable ? (
        <>
          <Stack gap={8} style={TOOLS}>
            <SearchBox value={query} onChange={setQuery} />
            {addNew && (
              <ListRow
                icon={Plus}
                title={addNew.label}
                chevron={false}
                onPress={add}
              />
            )}
          </Stack>
          <List
            data={matches}
            extraData={value}
            gap={6}
            keyExtractor={option => String(option.value)}
            renderRow={renderRow}
            empty={empty}
          />
        </>
      ) : (
        <Stack gap={6}>{options.length ? options.map(renderRow) : empty}</Stack>
      )}
    </Sheet>
  );
};

const TOOLS = {paddingHorizontal: 16, paddingTop: 4};
