// What can be done with the selected documents.
import {useState} from 'react';
import {ActionSheet, Button, Row, Stack, Text} from '~components/kit';
import {useDocumentChanges} from '~hooks/useDocuments';
import {useFileSharing} from '~hooks/useFileSharing';
import {JobChoice} from './JobChoice';
import {useMarkActions} from './useMarkActions';

export const SelectionBar = ({documents, jobId, roomy, onAll, onDone}) => {
  const {share} = useFileSharing();
  const {mayChange, remove, move} = useDocumentChanges();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const marks = useMarkActions(documents, onDone);
  const none = !documents.length;
  const Bar = roomy ? Row : Stack;
  return (
    <Bar gap={8}>
      <Row grow={roomy}>
        <Text grow role="status" variant="strong">
          {documents.length} selected
        </Text>
        <Button variant="link" label="Select all" onPress={onAll} />
        <Button variant="link" label="Done" onPress={onDone} />
      </Row>
      <Row wrap grow={roomy}>
        <Button
          grow
          label="Share"
          disabled={none}
          onPress={() => share(documents)}
        />
        {!none && documents.every(mayChange) && (
          <>
            {marks.length > 0 && (
              <Button
                grow
                variant="outline"
                label="Mark"
                onPress={() => setSheet('mark')}
              />
            )}
            <Button
              grow
              variant="outline"
              label="Move"
              onPress={() => setSheet('move')}
            />
            <Button
              grow
              variant="dangerOutline"
              label="Delete"
              onPress={async () => (await remove(documents)) && onDone()}
            />
          </>
        )}
      </Row>
      <ActionSheet
        open={sheet === 'mark'}
        title="Mark as"
        actions={marks}
        onClose={close}
      />
      {sheet === 'move' && (
        <JobChoice
          current={jobId}
          onChoose={to =>
            move(
              documents.map(({id}) => id),
              to,
            ).then(onDone)
          }
          onClose={close}
        />
      )}
    </Bar>
  );
};
