// Brings in a spreadsheet: choose what it holds, pick the file, then check the preview.
import {useState} from 'react';
import Columns from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {
  Banner,
  Button,
  Card,
  Chips,
  Fact,
  ListRow,
  Page,
} from '~components/kit';
import {IMPORT_KINDS} from '~domain/imports/importKinds';
import {useAccount} from '~hooks/useAccount';
import {EarlierImports} from './EarlierImports';
import {ImportPreview} from './ImportPreview';
import {ABOUT} from './importWords';
import {NEEDS_CONNECTION, useImportFile, useImportHistory} from './useImports';

const KINDS = Object.entries(IMPORT_KINDS).map(([value, {label}]) => ({
  value,
  label,
}));

export const ImportPage = () => {
  const [kind, setKind] = useState('customers');
  const {file, choose, drop} = useImportFile();
  const {imports, error, offline, retry} = useImportHistory();
  const editable = useAccount().canChange('billing');

  if (file) {
    return <ImportPreview key={file.id} {...{file, kind}} onClose={drop} />;
  }
  return (
    <Page
      title="Import"
      subtitle="Bring in what you already have"
      maxWidth={720}
      footer={
        editable && (
          <Button
            variant="main"
            label="Choose a file"
            disabled={offline}
            onPress={choose}
          />
        )
      }>
      {offline && <Banner message={NEEDS_CONNECTION} />}
      <Chips
        wrap
        label="What to import"
        options={KINDS}
        value={kind}
        onChange={setKind}
      />
      <Card>
        <ListRow
          icon={FileSpreadsheet}
          title="A CSV or Excel (.xlsx) file"
          subtitle="With a header row that names its columns"
        />
        <Fact icon={Columns}>{ABOUT[kind].columns}</Fact>
        <Fact icon={Info}>{ABOUT[kind].from}</Fact>
        <Fact icon={ShieldCheck}>
          You check a preview first, and can undo it afterwards.
        </Fact>
      </Card>
      {error && !offline && (
        <Banner
          message="Earlier imports could not be loaded."
          action={{label: 'Retry', onPress: retry}}
        />
      )}
      <EarlierImports imports={imports} editable={editable && !offline} />
    </Page>
  );
};
