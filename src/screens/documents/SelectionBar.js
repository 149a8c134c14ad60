// What can be done with the selected documents.
import {useState} from 'react';
import {JobChoice} from '~components/documents/JobChoice';
import {Button, Row, Stack, Text} from '~components/kit';
import {useDocumentChanges, useFileSharing} from '~hooks/useDocuments';

export const SelectionBar = ({documents, jobId, roomy, onAll, onDone}) => {
  const {share} = useFileSharing();
  const {mayChange, remove, move} = useDocumentChanges();
  const [moving, setMoving] = useState(false);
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
            <Button
              grow
              variant="outline"
              label="Move"
              onPress={() => setMoving(true)}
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
      {moving && (
        <JobChoice
          current={jobId}
          onChoose={to =>
            move(
              documents.map(({id}) => id),
              to,
            ).then(onDone)
          }
          onClose={() => setMoving(false)}
        />
      )}
    </Bar>
  );
};
