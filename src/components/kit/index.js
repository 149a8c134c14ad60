// The shared kit. LOOK.md lists each component's props.
export {
  askChoice,
  confirmAction,
  showToast,
  showingFailure,
} from '~utils/notices';
export {useReadOnlyNotice} from './accountStatus';
export {Button, HeaderButton, IconButton} from './Button';
export {Card, FigureCard, TitledCard} from './Card';
export {Chip, Chips, SearchBox, UnderlineTabs} from './filters';
export {
  ChoiceField,
  DateField,
  PickerField,
  SwitchField,
  SwitchRow,
  TimeField,
  WhenInput,
} from './forms/chosenFields';
export {DraftFormPage} from './forms/DraftFormPage';
export {Field, useFormField, useSharedField} from './forms/Field';
export {
  Form,
  formContents,
  FormFailure,
  FormPart,
  SubmitButton,
  useForm,
  useIsSaving,
} from './forms/Form';
export {FormPage, FormSheet, OtherSubmits} from './forms/FormPage';
export {DecimalField, TextField} from './forms/typedFields';
export {HeaderMenu} from './HeaderMenu';
export {FittedFigure} from './FittedFigure';
export {InsetsWithout} from './InsetsWithout';
export {Divider, Row, Stack, Touch} from './layout';
export {List} from './List';
export {
  Avatar,
  IconTile,
  Pill,
  ProgressBar,
  UnsentPill,
  initialsOf,
} from './marks';
export {NoticeOutlet} from './NoticeOutlet';
export {Page, PlainPage} from './Page';
export {PickerPanel} from './PickerPanel';
export {Fact, ListRow, ValueLine} from './rows';
export {ActionSheet, afterClosing, Overlay, Sheet} from './Sheet';
export {
  Banner,
  BlankState,
  ErrorState,
  LoadingState,
  SectionBoundary,
} from './states';
export {Icon, Text} from './Text';
export {TwoPane} from './TwoPane';
