// A line's fields and tools. A keystroke draws only its own line again.
import {memo, useState} from 'react';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import {
  Button,
  DecimalField,
  IconButton,
  Row,
  Stack,
  Text,
  TextField,
} from '~components/kit';
import {isTaxable, lineTotalOf} from '~domain/billing/pricing';
import {hasCents} from '~domain/money/money';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {useBusiness} from '~hooks/useRecords';
import {useSteady} from '~hooks/useSteady';
import {sharedStyle} from '~theme';
import {useSaveToPriceList} from '../prices/useSaveToPriceList';
import {figuresOf, isBlankLine} from './billValues';
import {PriceSuggestions} from './PriceSuggestions';

// A browser's field does not grow by itself. This many letters fit a small phone's, once words wrap.
const ROW_LETTERS = 28;
const MOST_ROWS = 8;

const rowsFor = (text, fontScale) =>
  Math.min(
    MOST_ROWS,
    text
      .split('\n')
      .reduce(
        (rows, {length}) =>
          rows + (Math.ceil((length * fontScale) / ROW_LETTERS) || 1),
        0,
      ),
  );

// It reads the line at a tap, so that a key leaves it alone.
const Tools = memo(
  ({readLine, index, edits, isTaxed, isLast, taxable, isPriced, isBlank}) => {
    const saveToPriceList = useSaveToPriceList();
    const tool = (icon, label, onPress) => (
      <IconButton color="muted" {...{icon, label, onPress}} />
    );
    // Moving a row that is open only because it is unfinished must not close it.
    const move = by => () => {
      const {key} = readLine();
      edits.move(index, by);
      edits.open(key);
    };
    return (
      <Row wrap gap={0} style={TOOLS}>
        {isTaxed && (
          <Button
            role="checkbox"
            aria-checked={taxable}
            variant="link"
            icon={taxable ? SquareCheck : Square}
            label="Taxed"
            style={TICK}
            onPress={() => edits.setTaxable(readLine().key, !taxable)}
          />
        )}
        <Stack grow />
        {isPriced &&
          tool(BookmarkPlus, 'Save to the price list', () =>
            saveToPriceList(readLine()),
          )}
        {index > 0 && tool(ArrowUp, `Move line ${index + 1} up`, move(-1))}
        {!isLast && tool(ArrowDown, `Move line ${index + 1} down`, move(1))}
        {(index > 0 || !isLast || !isBlank) &&
          tool(Trash, `Remove line ${index + 1}`, () =>
            edits.remove(readLine(), index),
          )}
      </Row>
    );
  },
);

export const OpenLine = memo(
  ({line, index, edits, isTaxed, isActive, isLast, focus}) => {
    const money = useMoney();
    const {currency, chargePerHour} = useBusiness();
    const {fontScale, wide} = useLayout();
    const isCramped = fontScale > 1.15 && !wide;
    const [isTyped, setIsTyped] = useState(false);
    const name = `lines[${index}]`;
    const onFocus = () => edits.open(line.key);
    const readLine = useSteady(() => line);
    const lacksRate = line.work?.kind === 'timeEntries' && !chargePerHour;
    return (
      <Stack role="group" aria-label={`Line ${index + 1}`} gap={8} style={OPEN}>
        <TextField
          name={`${name}.description`}
          label="Description"
          multiline
          autoFocus={focus === 'description'}
          rows={1}
          style={withRows(rowsFor(line.description, fontScale) * fontScale)}
          onFocus={onFocus}
          onChange={() => setIsTyped(true)}
        />
        {isActive && (isTyped || !line.unitPrice) && (
          <PriceSuggestions
            typed={isTyped ? line.description : ''}
            onChoose={content => {
              setIsTyped(false);
              edits.fill(line.key, content, isLast);
            }}
          />
        )}
        <Row wrap={isCramped} align="flex-start">
          <DecimalField
            grow
            name={`${name}.qty`}
            label="Quantity"
            onFocus={onFocus}
          />
          <DecimalField
            grow
            name={`${name}.unitPrice`}
            label="Unit price"
            places={hasCents(currency) ? 2 : 0}
            autoFocus={focus === 'unitPrice'}
            onFocus={onFocus}
          />
          <Text
            variant="strong"
            align="right"
            style={isCramped ? TOTAL_UNDER : TOTAL}>
            {money(lineTotalOf(figuresOf(line), currency))}
          </Text>
        </Row>
        {lacksRate && (
          <Text variant="small" color="muted">
            Set your charge per hour in Settings, and it is filled in next time.
          </Text>
        )}
        <Tools
          {...{readLine, index, edits, isTaxed, isLast}}
          taxable={isTaxable(line)}
          isPriced={!!line.unitPrice}
          isBlank={isBlankLine(line)}
        />
      </Stack>
    );
  },
);

const OPEN = {padding: 14, paddingBottom: 2};
const withRows = sharedStyle(rows => ({
  minHeight: 24 + 24 * rows,
  paddingTop: 10,
  paddingBottom: 10,
}));
const TOTAL = {minWidth: 76, maxWidth: '40%', marginTop: 37};
const TOTAL_UNDER = {width: '100%'};
const TOOLS = {marginHorizontal: -10, marginTop: -6};
const TICK = {paddingHorizontal: 8};
