// A picked file: the server's questions about it, what importing it would do, and the button that does.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Columns from 'lucide-react-native/icons/columns-3';
import {
  Banner,
  BlankState,
  Button,
  Card,
  ErrorState,
  ListRow,
  LoadingState,
  Page,
  ProgressBar,
  Row,
  showToast,
  Stack,
  Text,
  TitledCard,
} from '~components/kit';
import {QUESTIONS} from '~domain/imports/importKinds';
import {countOf} from '~utils/countOf';
import {ColumnsSheet} from './ColumnsSheet';
import {ABOUT, additionsOf} from './importWords';
import {PreviewRows} from './PreviewRows';
import {
  useImportChanges,
  useImportHistory,
  useImportPreview,
} from './useImports';
import {useUndoImport} from './useUndoImport';

const Progress = ({message, value}) => (
  <LoadingState message={message}>
    <Stack style={BAR}>
      <ProgressBar label={message} value={value} />
    </Stack>
  </LoadingState>
);

const Saving = ({records}) => {
  const {imports} = useImportHistory({isExpecting: true});
  const saved = imports.find(({state}) => state === 'running')?.saved;
  // Once it has finished there, this device still has to fetch the records.
  const [most, setMost] = useState(0);
  if (saved > most) {
    setMost(saved);
  }
  return (
    <Progress
      message="Importing…"
      value={most && !saved ? 1 : most / records}
    />
  );
};

const Question = ({input, message, onAnswer}) => (
  <TitledCard title="One question">
    <Text color="muted">{message}</Text>
    {Object.entries(QUESTIONS[input]).map(([value, label]) => (
      <ListRow
        key={value}
        title={label}
        onPress={() => onAnswer({[input]: value})}
      />
    ))}
  </TitledCard>
);

const columnWordsOf = ({columns, sheet}) => {
  const filled = columns.filter(({sample}) => sample);
  const left = filled.filter(({field}) => !field).map(({name}) => name);
  return [
    sheet && `From the sheet “${sheet}”.`,
    `${countOf(filled.length - left.length, 'column')} matched.`,
    left.length > 0 && `Left out: ${left.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
};

export const ImportPreview = ({file, kind, onClose}) => {
  const navigation = useNavigation();
  const [choices, setChoices] = useState({kind, columns: {}});
  const [isMatching, setIsMatching] = useState(false);
  // `true` while it runs, and then the error if it failed.
  const [saving, setSaving] = useState(false);
  const {preview, error, isFetching, sent, retry} = useImportPreview(
    file,
    choices,
  );
  const {save} = useImportChanges();
  const undo = useUndoImport();
  const isReady = !isFetching && !error && !!preview && saving !== true;
  const question =
    !isFetching && Object.keys(QUESTIONS).find(input => error?.fields?.[input]);

  const confirm = async () => {
    setSaving(true);
    try {
      const made = {...(await save(file, choices)), kind};
      onClose();
      if (navigation.isFocused()) {
        navigation.navigate(ABOUT[kind].screen);
      }
      showToast(
        made.records
          ? `${additionsOf(made)} imported`
          : 'Everything in the file is here now',
        {
          action: made.records > 0 && {
            label: 'Undo',
            onPress: () => undo(made),
          },
        },
      );
    } catch (failure) {
      setSaving(failure);
    }
  };

  const rematch = changes => {
    setIsMatching(false);
    setChoices({...choices, columns: {...choices.columns, ...changes}});
  };

  const askAgain = () =>
    setChoices({kind, columns: choices.encoding ? {} : choices.columns});

  const waiting = () => {
    if (saving === true) {
      return <Saving records={preview.records} />;
    }
    if (isFetching || !error) {
      return (
        <Progress
          message={sent < 1 ? 'Sending the file…' : 'Reading the file…'}
          value={sent}
        />
      );
    }
    if (question) {
      return (
        <Question
          input={question}
          message={error.message}
          onAnswer={answer => setChoices({...choices, ...answer})}
        />
      );
    }
    return error.columns ? (
      <BlankState
        icon={Columns}
        title="Match the columns"
        message={error.message}
        action={{label: 'Choose columns', onPress: () => setIsMatching(true)}}
      />
    ) : (
      <ErrorState
        title="This file was not read"
        error={error}
        onRetry={!error.fields && retry}
      />
    );
  };

  const answered = Object.keys(QUESTIONS)
    .filter(input => choices[input])
    .map(input => QUESTIONS[input][choices[input]]);

  return (
    <Page
      title="Check the import"
      subtitle={file.name}
      maxWidth={720}
      scroll={!isReady}
      footer={
        saving !== true && (
          <Row align="stretch">
            <Button grow variant="outline" label="Cancel" onPress={onClose} />
            {isReady && (
              <Button
                variant="main"
                style={TWICE_AS_WIDE}
                label={
                  preview.records
                    ? `Import ${additionsOf({...preview, kind})}`
                    : 'Nothing to add'
                }
                disabled={!preview.records}
                onPress={confirm}
              />
            )}
          </Row>
        )
      }
      toolbar={
        saving?.message && <Banner tone="danger" message={saving.message} />
      }>
      {isReady ? (
        <PreviewRows
          rows={preview.rows}
          header={
            <Card padding={12} gap={4}>
              <ListRow
                icon={Columns}
                title="Columns"
                subtitle={columnWordsOf(preview)}
                onPress={() => setIsMatching(true)}
              />
              {answered.length > 0 && (
                <ListRow
                  icon={CircleHelp}
                  title="Change your answer"
                  subtitle={answered.join(' · ')}
                  onPress={askAgain}
                />
              )}
            </Card>
          }
        />
      ) : (
        waiting()
      )}
      {isMatching && (
        <ColumnsSheet
          kind={kind}
          columns={(error ?? preview).columns}
          onDone={rematch}
        />
      )}
    </Page>
  );
};

const BAR = {width: 220};
const TWICE_AS_WIDE = {flex: 2};
