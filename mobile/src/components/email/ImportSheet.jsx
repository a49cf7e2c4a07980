import { ScrollView, View } from 'react-native';
import Button from '@/components/controls/Button';
import Sheet from '@/components/controls/Sheet';
import { isUnderWay } from '@/services/emails/importFile';
import { counted } from '@/utils/counted';
import ImportedFile from './ImportedFile';

function titleOf({ files, isRunning }) {
  if (isRunning) return `Importing ${files.findIndex(isUnderWay) + 1} of ${files.length}`;
  const imported = files.filter(({ state }) => state === 'imported').length;
  return imported === files.length
    ? `${counted(imported, 'email')} imported`
    : `${imported} of ${files.length} imported`;
}

// Failures, then repeats, come first in the result, where they are seen without scrolling.
const concernOf = ({ state, message }) => (message ? 2 : Number(state === 'duplicate'));

/** Progress, then a result for each file. `batch` is what useEmailImport gives. */
export default function ImportSheet({ batch, onClose }) {
  const { files, isRunning, retry, stop } = batch;
  const canRetry = files.some(({ state }) => state === 'interrupted');
  const shown = isRunning ? files : [...files].sort((one, other) => concernOf(other) - concernOf(one));
  return (
    <Sheet visible={files.length > 0} title={titleOf(batch)} onClose={isRunning ? stop : onClose}>
      <ScrollView nestedScrollEnabled tabIndex={0} className="max-h-[340px]">
        <View role="list" className="gap-4">
          {shown.map((file) => (
            <ImportedFile key={file.uri} file={file} />
          ))}
        </View>
      </ScrollView>
      {isRunning && <Button variant="secondary" label="Stop after this file" onPress={stop} />}
      {!isRunning && canRetry && <Button label="Retry" onPress={retry} />}
      {!isRunning && <Button variant={canRetry ? 'secondary' : 'primary'} label="Done" onPress={onClose} />}
    </Sheet>
  );
}
