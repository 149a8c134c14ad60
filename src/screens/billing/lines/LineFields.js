// The lines of an invoice or a quote: rows, of which the one being worked on opens into its fields.
import {Fragment} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  Card,
  Divider,
  FormPart,
  Row,
  useForm,
  useSharedField,
} from '~components/kit';
import {LIMITS} from '~domain/limits';
import {isSameLines, mergeLines} from './billValues';
import {ClosedLine} from './ClosedLine';
import {OpenLine} from './OpenLine';
import {useLineEdits} from './useLineEdits';

const linesText = lines =>
  lines
    .map(line => `${line.qty} × ${line.unitPrice} ${line.description}`)
    .join('; ');

// `children` are further buttons that add lines.
export const LineFields = ({children}) => {
  const {values, problems} = useForm();
  const {lines, taxRatePct} = values;
  const {open, edits} = useLineEdits();
  useSharedField('lines', {
    label: 'Lines',
    textOf: linesText,
    merge: mergeLines,
    isSameAs: isSameLines,
  });
  const faulty = new Set([...problems.keys()].map(path => path?.split('.')[0]));
  const isTaxed = Number(taxRatePct) > 0;

  return (
    <Card label="Lines" padding={0} gap={0}>
      {lines.map((line, index) => {
        const name = `lines[${index}]`;
        const isActive = line.key === open.key;
        const isUnfinished = !line.description.trim() || !line.unitPrice;
        const row = {line, index, edits, isTaxed};
        return (
          <Fragment key={line.key}>
            {isActive || isUnfinished || faulty.has(name) ? (
              <FormPart names={[name]}>
                <OpenLine
                  {...row}
                  isActive={isActive}
                  isLast={index === lines.length - 1}
                  focus={isActive && open.focus}
                />
              </FormPart>
            ) : (
              <ClosedLine {...row} />
            )}
            <Divider />
          </Fragment>
        );
      })}
      <Row wrap spread gap={0} style={ADDING}>
        {lines.length < LIMITS.invoiceLines && (
          <Button
            variant="link"
            icon={Plus}
            label="Add a line"
            onPress={edits.add}
          />
        )}
        {children}
      </Row>
    </Card>
  );
};

const ADDING = {padding: 2};
