// A sheet whose fields make a plan. It shows the plan, and saves that same plan.
import {FormSheet, showingFailure, useForm} from '~components/kit';
import {countOf} from '~utils/countOf';
import {PlanPreview, PlanSummary} from '../form/PlanPreview';
import {usePreviewer} from '../usePlanning';
import {useVisitWrites} from '../useVisitWrites';

const useShown = ({schema, preview}) => {
  const {values} = useForm();
  const rules = schema?.(values);
  const isValid = rules?.isValidSync(values) ?? true;
  return preview(isValid && {...values, ...rules?.cast(values)});
};

const Preview = props => <PlanPreview preview={useShown(props)} />;
const Summary = props => <PlanSummary preview={useShown(props)} />;

// `plan(values)` gives what useVisitWrites takes. `done` ends the toast: "3 visits moved".
export const PlanSheet = ({
  plan,
  schema,
  done,
  onSaved,
  children,
  ...sheet
}) => {
  const write = useVisitWrites();
  const preview = usePreviewer(plan);

  const save = async values => {
    const wanted = {...values, ...schema?.(values).cast(values)};
    const told = `${countOf(preview(wanted).count, 'visit')} ${done}`;
    const changes = plan(wanted);
    // A visit that someone has moved meanwhile stays where they put it.
    await write({givesWay: () => true, ...changes}, told);
    await showingFailure(() => onSaved?.(changes));
    sheet.onClose();
  };

  return (
    <FormSheet
      {...sheet}
      schema={schema}
      summary={<Summary {...{schema, preview}} />}
      onSubmit={save}>
      {children}
      <Preview {...{schema, preview}} />
    </FormSheet>
  );
};
